package syncer

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
	"inkroute.app/server/internal/postgres/db"
)

// prepareInvoice numbers a new invoice, and rejects an edit to one that is not a draft.
func prepareInvoice(ctx context.Context, write *rowWrite) error {
	if write.stored != nil {
		return checkInvoiceEdit(write)
	}
	number, err := write.Queries.AllocateInvoiceNumber(ctx, write.OwnerID)
	if err != nil {
		return fmt.Errorf("allocate invoice number: %w", err)
	}
	write.merged.values["number"] = fmt.Sprintf("INV-%04d", number)
	return nil
}

func checkInvoiceEdit(write *rowWrite) error {
	editedField := write.findChangedField("companyId", "issueDate", "termsDays", "lines", "notes")
	for _, lockField := range []string{"sentAt", "voidedAt"} {
		if write.stored.values[lockField] == nil {
			continue
		}
		if write.merged.values[lockField] == nil {
			return apperror.NewForField(api.ErrorCodeInvoiceLocked, lockField, "cannot be cleared")
		}
		if editedField != "" {
			return apperror.NewForField(api.ErrorCodeInvoiceLocked, editedField, "can change only on a draft")
		}
	}
	return nil
}

func checkInvoiceRelations(ctx context.Context, write *rowWrite, invoice api.Invoice) error {
	if err := checkCompanyReferences(ctx, write, invoice.CompanyID, api.ErrorCodeMissingReference); err != nil {
		return err
	}
	if err := checkLineReferences(ctx, write, invoice); err != nil {
		return err
	}
	if err := checkChargesBilledOnce(ctx, write, invoice); err != nil {
		return err
	}
	return checkInvoiceBalance(ctx, write, invoice.ID, api.ErrorCodeInvoiceHasPayments)
}

func checkLineReferences(ctx context.Context, write *rowWrite, invoice api.Invoice) error {
	referencedIDs := map[uuid.UUID]bool{}
	for _, line := range invoice.Lines {
		for _, id := range []*uuid.UUID{line.OrderID, line.ChargeID} {
			if id != nil {
				referencedIDs[*id] = true
			}
		}
	}
	rowCount, err := write.Queries.CountOrdersAndFees(ctx, db.CountOrdersAndFeesParams{OwnerID: write.OwnerID, Ids: slices.Collect(maps.Keys(referencedIDs))})
	if err != nil {
		return fmt.Errorf("check line references of invoice %s: %w", invoice.ID, err)
	}
	if int(rowCount) != len(referencedIDs) {
		return apperror.NewForField(api.ErrorCodeMissingReference, "lines", "reference a missing order or charge")
	}
	return nil
}

func checkChargesBilledOnce(ctx context.Context, write *rowWrite, invoice api.Invoice) error {
	if invoice.VoidedAt != nil {
		return nil
	}
	rejection := apperror.NewForField(api.ErrorCodeChargeAlreadyInvoiced, "lines", "bill a charge that is already on an invoice")
	var chargeIDs []string
	for _, line := range invoice.Lines {
		if line.ChargeID == nil {
			continue
		}
		if slices.Contains(chargeIDs, line.ChargeID.String()) {
			return rejection.WithExistingID(invoice.ID)
		}
		chargeIDs = append(chargeIDs, line.ChargeID.String())
	}
	existingIDs, err := write.Queries.FindInvoicesByCharge(ctx, db.FindInvoicesByChargeParams{OwnerID: write.OwnerID, ExcludedID: invoice.ID, ChargeIds: chargeIDs})
	if err != nil {
		return fmt.Errorf("check charges of invoice %s: %w", invoice.ID, err)
	}
	if len(existingIDs) > 0 {
		return rejection.WithExistingID(existingIDs[0])
	}
	return nil
}

func checkPayment(ctx context.Context, write *rowWrite, payment api.Payment) error {
	return checkInvoiceBalance(ctx, write, payment.InvoiceID, api.ErrorCodeInvoiceVoid)
}

// checkInvoiceBalance fails with voidErrorCode when a void invoice has payments, and also rejects an overpayment.
func checkInvoiceBalance(ctx context.Context, write *rowWrite, invoiceID uuid.UUID, voidErrorCode api.ErrorCode) error {
	summary, err := write.Queries.GetInvoiceSummary(ctx, db.GetInvoiceSummaryParams{OwnerID: write.OwnerID, ID: invoiceID})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return apperror.NewForField(api.ErrorCodeMissingReference, "invoiceId", "references a missing invoice")
	case err != nil:
		return fmt.Errorf("load invoice %s: %w", invoiceID, err)
	case summary.Status == "void" && summary.PaidCents > 0:
		return apperror.New(voidErrorCode, "invoice %s cannot be void and have payments", summary.Number).WithExistingID(invoiceID)
	case summary.PaidCents > summary.TotalCents:
		return apperror.New(api.ErrorCodePaymentExceedsBalance, "payments of %d cents exceed the total of %d cents on invoice %s",
			summary.PaidCents, summary.TotalCents, summary.Number).WithExistingID(invoiceID)
	}
	return nil
}
