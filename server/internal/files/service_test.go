package files_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
)

var pdfContent = []byte("%PDF-1.7\nloan package")

func createAttachment(t *testing.T, client *apitest.Client, content []byte) string {
	t.Helper()
	company := apitest.BuildCompany("Lone Oak Title", nil)
	order := apitest.BuildOrder(company.ID, nil)
	attachment := apitest.BuildAttachment(order.ID, content, nil)
	client.MustPush(t, company, order, attachment)
	return attachment.ID.String()
}

func uploadFile(t *testing.T, client *apitest.Client, id string, content []byte) apitest.Response {
	t.Helper()
	return client.PostForm(t, "/files", map[string]string{"id": id}, content)
}

func TestUploadedFileCanBeDownloaded(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	id := createAttachment(t, client, pdfContent)

	storedFile := apitest.DecodeOK[api.StoredFile](t, uploadFile(t, client, id, pdfContent))

	assert.Equal(t, pdfContent, client.Get(t, storedFile.FileURL).Body)
}

func TestUploadReachesOtherDevicesThroughPull(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	id := createAttachment(t, client, pdfContent)
	cursor := client.Pull(t, "").Cursor

	uploadFile(t, client, id, pdfContent)

	assert.NotNil(t, client.Pull(t, cursor).Records.Attachments[0].UploadedAt)
}

func TestUploadCannotReplaceContent(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	id := createAttachment(t, client, pdfContent)
	uploadFile(t, client, id, pdfContent)

	response := uploadFile(t, client, id, []byte("%PDF-1.7\nother"))

	apitest.RequireRejection(t, response, api.ErrorCodeFileCorrupt)
	assert.Equal(t, pdfContent, client.Get(t, "/files/"+id).Body)
}

func TestUploadDetectsTypeFromContent(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	zipContent := []byte("PK\x03\x04\x00\x00")
	id := createAttachment(t, client, zipContent)

	apitest.RequireRejection(t, uploadFile(t, client, id, zipContent), api.ErrorCodeFileUnsupported)
}

func TestOversizedUploadNamesLimit(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	id := createAttachment(t, client, pdfContent)

	response := uploadFile(t, client, id, make([]byte, 50<<20+100<<10))

	assert.Contains(t, apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge).Message, "50 MB")
}

func TestOwnerCannotDownloadFileOfAnotherOwner(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	id := createAttachment(t, client, pdfContent)
	uploadFile(t, client, id, pdfContent)

	response := client.Server.SignIn(t, "sam").Get(t, "/files/"+id)

	apitest.RequireError(t, response, http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestFileUploadedToS3CanBeDownloadedFromAnotherInstance(t *testing.T) {
	t.Parallel()
	withSharedStore := apitest.WithFileStore(startS3Store(t))
	client := apitest.NewSignedInClient(t, withSharedStore)
	otherClient := apitest.StartServerOnDatabase(t, client.Server.Pool, withSharedStore).SignIn(t, "dana")
	id := createAttachment(t, client, pdfContent)

	uploadFile(t, client, id, pdfContent)

	assert.Equal(t, pdfContent, otherClient.Get(t, "/files/"+id).Body)
}
