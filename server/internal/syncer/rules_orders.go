package syncer

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

func checkCompanyName(ctx context.Context, write *rowWrite, company api.Company) error {
	if company.DeletedAt != nil {
		return nil
	}
	existingIDs, err := write.Queries.FindCompaniesByName(ctx, db.FindCompaniesByNameParams{OwnerID: write.OwnerID, Name: company.Name, ExcludedID: company.ID})
	if err != nil {
		return fmt.Errorf("check name of company %s: %w", company.ID, err)
	}
	if len(existingIDs) > 0 {
		return apperror.NewForField(api.ErrorCodeDuplicateCompany, "name", "belongs to another company").WithExistingID(existingIDs[0])
	}
	return nil
}

func checkCompanyUsage(ctx context.Context, write *rowWrite, company api.Company) error {
	return checkCompanyReferences(ctx, write, company.ID, api.ErrorCodeCompanyInUse)
}

// checkCompanyReferences fails with errorCode when the company is deleted and has an order or an invoice.
func checkCompanyReferences(ctx context.Context, write *rowWrite, companyID uuid.UUID, errorCode api.ErrorCode) error {
	isReferenced, err := write.Queries.IsDeletedCompanyReferenced(ctx, db.IsDeletedCompanyReferencedParams{OwnerID: write.OwnerID, ID: companyID})
	if err != nil {
		return fmt.Errorf("check references to company %s: %w", companyID, err)
	}
	if isReferenced {
		return apperror.New(errorCode, "company %s cannot be deleted while an order or an invoice references it", companyID).WithExistingID(companyID)
	}
	return nil
}

// checkScheduleFields keeps the three fields on one timestamp, so that a merge never mixes two devices' schedules.
func checkScheduleFields(_ context.Context, write *rowWrite) error {
	_, hasStatus := write.change.Values["status"]
	for _, field := range []string{"startsAt", "appointmentDate"} {
		if _, hasField := write.change.Values[field]; hasField != hasStatus {
			return apperror.NewForField(api.ErrorCodeInvalidRecord, field, "must change together with status")
		}
	}
	return nil
}

func reconcileOrder(ctx context.Context, write *rowWrite, order api.Order) error {
	if order.DeletedAt != nil {
		return unlinkJournalEntries(ctx, write, order.ID)
	}
	if isRestored := write.findChangedField("deletedAt") != ""; isRestored {
		if err := relinkJournalEntries(ctx, write, order.ID); err != nil {
			return err
		}
	}
	return checkCompanyReferences(ctx, write, order.CompanyID, api.ErrorCodeMissingReference)
}
