package httpapi

import (
	"context"

	"inkroute.app/server/api"
)

// UploadFile handles POST /files.
func (h *Handlers) UploadFile(ctx context.Context, request api.UploadFileRequestObject) (api.UploadFileResponseObject, error) {
	id, content, err := readIdentifiedFile(request.Body, "id")
	if err != nil {
		return nil, err
	}
	return api.UploadFile200JSONResponse{FileURL: "/files/" + id.String()}, h.Files.Upload(ctx, getIdentity(ctx).OwnerID, id, content)
}

// DownloadFile handles GET /files/{id}.
func (h *Handlers) DownloadFile(ctx context.Context, request api.DownloadFileRequestObject) (api.DownloadFileResponseObject, error) {
	content, err := h.Files.Download(ctx, getIdentity(ctx).OwnerID, request.ID)
	return api.DownloadFile200ApplicationOctetStreamResponse{Body: content}, err
}
