package httpapi

import (
	"context"

	"inkroute.app/server/api"
)

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getIdentity(ctx).OwnerID)
}
