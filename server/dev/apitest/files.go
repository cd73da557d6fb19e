package apitest

import (
	"path/filepath"
	"testing"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/app"
	"inkroute.app/server/internal/files"
)

// WithFileStore replaces the directory store of a server.
func WithFileStore(store files.Store) Option {
	return func(dependencies *app.Dependencies) { dependencies.FileStore = store }
}

// UploadedFile is an attachment whose content is on the server.
type UploadedFile struct {
	Parent     api.Change
	Attachment api.Change
	// Path is the location of the content in the default directory store.
	Path string
}

// UploadOrderDocument creates a company and an order, and uploads a PDF for that order.
func (c *Client) UploadOrderDocument(t testing.TB) UploadedFile {
	t.Helper()
	company := BuildCompany("Lone Oak Title", nil)
	c.MustPush(t, company)
	return c.uploadFile(t, BuildOrder(company.ID, nil), api.AttachmentParentTypeOrder)
}

// UploadReceipt creates an expense, and uploads a PDF for it.
func (c *Client) UploadReceipt(t testing.TB) UploadedFile {
	t.Helper()
	expense := BuildCreate(api.RecordTypeExpenses, Values{
		"date": "2027-01-05", "category": "supplies", "amountCents": 1299, "vendor": "Paper Depot", "notes": "",
	})
	return c.uploadFile(t, expense, api.AttachmentParentTypeExpense)
}

func (c *Client) uploadFile(t testing.TB, parent api.Change, parentType api.AttachmentParentType) UploadedFile {
	t.Helper()
	content := []byte("%PDF-1.7\n")
	attachment := BuildAttachment(parent.ID, content, Values{"parentType": parentType})
	c.MustPush(t, parent, attachment)
	DecodeOK[api.StoredFile](t, c.PostForm(t, "/files", map[string]string{"id": attachment.ID.String()}, content))
	path := filepath.Join(c.Server.FilesDirectory, c.Session.OwnerID.String(), attachment.ID.String())
	return UploadedFile{Parent: parent, Attachment: attachment, Path: path}
}
