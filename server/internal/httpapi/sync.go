package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"net"
	"net/http"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/syncer"
)

// PullRecords handles GET /sync.
func (h *Handlers) PullRecords(ctx context.Context, request api.PullRecordsRequestObject) (api.PullRecordsResponseObject, error) {
	page, err := h.Syncer.Pull(ctx, getIdentity(ctx).OwnerID, request.Params.Since)
	return recordsResponse{page.Records, map[string]any{"cursor": page.Cursor, "hasMore": page.HasMore, "serverTime": h.Now().UTC()}}, err
}

// PushChangeset handles POST /sync/outbox.
func (h *Handlers) PushChangeset(ctx context.Context, request api.PushChangesetRequestObject) (api.PushChangesetResponseObject, error) {
	records, err := h.Syncer.Push(ctx, getIdentity(ctx).OwnerID, request.Params.Since, *request.Body)
	return recordsResponse{records, map[string]any{"serverTime": h.Now().UTC()}}, err
}

// recordsResponse is a JSON object of otherFields plus "records". It copies the arrays that PostgreSQL encoded,
// because json.RawMessage would scan each of their bytes again.
type recordsResponse struct {
	records     syncer.RecordSet
	otherFields map[string]any
}

func (r recordsResponse) VisitPullRecordsResponse(w http.ResponseWriter) error { return r.writeJSON(w) }

func (r recordsResponse) VisitPushChangesetResponse(w http.ResponseWriter) error {
	return r.writeJSON(w)
}

func (r recordsResponse) writeJSON(w http.ResponseWriter) error {
	object, err := json.Marshal(r.otherFields)
	if err != nil {
		return err
	}
	chunks := net.Buffers{object[:len(object)-1]}
	separator := `,"records":{`
	for recordType, array := range r.records {
		chunks = append(chunks, fmt.Appendf(nil, "%s%q:", separator, recordType), array)
		separator = ","
	}
	chunks = append(chunks, []byte("}}"))
	w.Header().Set("Content-Type", "application/json")
	_, err = chunks.WriteTo(w)
	return err
}
