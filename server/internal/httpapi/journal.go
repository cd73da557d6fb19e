package httpapi

import (
	"context"
	"fmt"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/postgres/db"
)

// GetJournalChain handles GET /journal/{id}/versions. An unknown entry has an empty chain.
func (h *Handlers) GetJournalChain(ctx context.Context, request api.GetJournalChainRequestObject) (api.GetJournalChainResponseObject, error) {
	rows, err := h.Queries.ListJournalVersions(ctx, db.ListJournalVersionsParams{OwnerID: getIdentity(ctx).OwnerID, EntryID: request.ID})
	if err != nil {
		return nil, fmt.Errorf("list versions of entry %s: %w", request.ID, err)
	}
	versions := make([]api.JournalVersion, len(rows))
	for index, row := range rows {
		versions[index] = api.JournalVersion{
			ID: row.ID, EntryID: row.EntryID, Version: int(row.Version), Payload: row.Payload, Reason: row.Reason,
			PrevHash: row.PrevHash, Hash: row.Hash, CreatedAt: row.CreatedAt, UpdatedAt: row.UpdatedAt, SyncVersion: row.SyncVersion,
		}
	}
	return api.GetJournalChain200JSONResponse{Versions: versions}, nil
}
