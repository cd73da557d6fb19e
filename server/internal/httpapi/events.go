package httpapi

import (
	"net/http"
	"net/url"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"
)

const (
	tokenFrameTimeout  = 10 * time.Second
	frameWriteTimeout  = 10 * time.Second
	pingInterval       = 30 * time.Second
	maxTokenFrameBytes = 4096
)

// streamEvents handles GET /sync/events. Any failure closes the socket, and the device reconnects.
func (h *Handlers) streamEvents(c *gin.Context) {
	ctx := c.Request.Context()
	upgrader := websocket.Upgrader{CheckOrigin: h.isOriginAllowed}
	socket, err := upgrader.Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return
	}
	defer socket.Close()

	socket.SetReadLimit(maxTokenFrameBytes)
	_ = socket.SetReadDeadline(time.Now().Add(tokenFrameTimeout))
	_, token, err := socket.ReadMessage()
	if err != nil {
		return
	}
	identity, err := h.Auth.Authenticate(ctx, string(token))
	if err != nil {
		return
	}
	signals, unsubscribe := h.Hub.Subscribe(identity.OwnerID)
	defer unsubscribe()

	closed := watchForClose(socket)
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for err == nil {
		select {
		case <-signals:
			_ = socket.SetWriteDeadline(time.Now().Add(frameWriteTimeout))
			err = socket.WriteMessage(websocket.TextMessage, []byte("changed"))
		case <-ticker.C:
			if _, err = h.Auth.Authenticate(ctx, string(token)); err == nil {
				err = socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(frameWriteTimeout))
			}
		case <-closed:
			return
		}
	}
}

// watchForClose returns a channel that closes when the peer disconnects, sends data or stops answering pings.
func watchForClose(socket *websocket.Conn) <-chan struct{} {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(2 * pingInterval)) }
	_ = extendDeadline("")
	socket.SetPongHandler(extendDeadline)
	closed := make(chan struct{})
	go func() {
		defer close(closed)
		_, _, _ = socket.NextReader()
	}()
	return closed
}

func (h *Handlers) isOriginAllowed(request *http.Request) bool {
	origin := request.Header.Get("Origin")
	if origin == "" || slices.Contains(h.AllowedOrigins, origin) {
		return true
	}
	originURL, err := url.Parse(origin)
	return err == nil && originURL.Host == request.Host
}
