package intake_test

import (
	"bytes"
	"encoding/json"
	"image"
	"image/png"
	"maps"
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/files"
)

const confirmationText = `Lone Oak Title has assigned you a refinance.
File: LO-48213
Borrower: Ada Okafor, 512-555-0134
Where: 418 Larkspur Dr, Round Rock, TX 78664
When: tomorrow at 2 PM
Fee: $150`

func postExtraction(t *testing.T, client *apitest.Client, overrides map[string]string, file []byte) apitest.Response {
	t.Helper()
	fields := map[string]string{"timezone": "America/Chicago", "referenceTime": "2027-01-21T03:00:00.000Z"}
	maps.Copy(fields, overrides)
	return client.PostForm(t, "/ai/extract", fields, file)
}

func extractText(t *testing.T, client *apitest.Client, text string) api.ExtractedFields {
	t.Helper()
	return apitest.DecodeOK[api.Extraction](t, postExtraction(t, client, map[string]string{"text": text}, nil)).Fields
}

func readTestFile(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return content
}

func withSuggestion(t *testing.T, suggestion api.ExtractedFields) apitest.Option {
	t.Helper()
	suggestion.SignerNames = append([]string{}, suggestion.SignerNames...)
	content, err := json.Marshal(suggestion)
	require.NoError(t, err)
	return apitest.WithLanguageModel(t, http.StatusOK, string(content))
}

func TestExtractResolvesTextInTheZoneOfTheRequest(t *testing.T) {
	response := postExtraction(t, apitest.NewSignedInClient(t), map[string]string{"text": confirmationText}, nil)

	assert.JSONEq(t, `{"fields": {
		"companyName": "Lone Oak Title", "fileNumber": "LO-48213", "signerNames": ["Ada Okafor"], "signerPhone": "(512) 555-0134",
		"address": "418 Larkspur Dr, Round Rock, TX 78664", "startsAt": "2027-01-21T14:00:00-06:00", "appointmentDate": null,
		"feeCents": 15000, "docType": "refinance", "dueBackAt": null}}`, string(response.Body))
}

func TestExtractDetectsAPDFFromItsBytes(t *testing.T) {
	response := postExtraction(t, apitest.NewSignedInClient(t), nil, readTestFile(t, "base/dev-21.pdf"))

	assert.Equal(t, new("AZ-55017-RL"), apitest.DecodeOK[api.Extraction](t, response).Fields.FileNumber)
}

func TestExtractUsesOnlyTheCompaniesOfTheOwner(t *testing.T) {
	server := apitest.StartServer(t)
	owner, otherUser := server.SignIn(t, "owner"), server.SignIn(t, "otherUser")
	owner.MustPush(t, apitest.BuildCompany("Lone Oak Title, LLC", nil))

	assert.Equal(t, new("Lone Oak Title, LLC"), extractText(t, owner, confirmationText).CompanyName)
	assert.Equal(t, new("Lone Oak Title"), extractText(t, otherUser, confirmationText).CompanyName)
}

func TestExtractNamesTheInvalidPart(t *testing.T) {
	client := apitest.NewSignedInClient(t)
	for partName, overrides := range map[string]map[string]string{
		"timezone":      {"text": confirmationText, "timezone": "Mars/Olympus"},
		"referenceTime": {"text": confirmationText, "referenceTime": "yesterday"},
		"text":          {"text": " \n"},
	} {
		t.Run(partName, func(t *testing.T) {
			body := apitest.RequireError(t, postExtraction(t, client, overrides, nil), http.StatusBadRequest, api.ErrorCodeInvalidRequest)

			assert.Contains(t, body.Fields, partName)
		})
	}
}

func TestExtractNamesTheCauseOfAnUnreadableFile(t *testing.T) {
	client := apitest.NewSignedInClient(t)
	var wideImage bytes.Buffer
	require.NoError(t, png.Encode(&wideImage, image.NewGray(image.Rect(0, 0, 30_000, 1))))
	for name, test := range map[string]struct {
		content      []byte
		expectedCode api.ErrorCode
	}{
		"empty":           {[]byte{}, api.ErrorCodeFileEmpty},
		"encrypted PDF":   {readTestFile(t, "encrypted.pdf"), api.ErrorCodeFileEncrypted},
		"truncated PDF":   {readTestFile(t, "base/dev-21.pdf")[:500], api.ErrorCodeFileCorrupt},
		"truncated image": {readTestFile(t, "base/dev-26.png")[:500], api.ErrorCodeFileCorrupt},
		"huge image":      {wideImage.Bytes(), api.ErrorCodeImageTooLarge},
		"archive":         {[]byte("PK\x03\x04\x00\x00"), api.ErrorCodeFileUnsupported},
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireRejection(t, postExtraction(t, client, nil, test.content), test.expectedCode)
		})
	}
}

func TestExtractRefusesAnOversizedFile(t *testing.T) {
	content := append([]byte("%PDF-1.4\n"), make([]byte, files.MaxFileBytes+1<<20)...)

	response := postExtraction(t, apitest.NewSignedInClient(t), nil, content)

	apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeRequestTooLarge)
}

func TestLanguageModelFillsOnlyBlankFields(t *testing.T) {
	client := apitest.NewSignedInClient(t, withSuggestion(t, api.ExtractedFields{CompanyName: new("Quillmere"), FeeCents: new(2500)}))

	fields := extractText(t, client, "Refinance signing tomorrow at 2 PM, pays $150, or $25 if cancelled. That one is through Quillmere.")

	assert.Equal(t, new("Quillmere"), fields.CompanyName)
	assert.Equal(t, new(15000), fields.FeeCents)
}

func TestLanguageModelCannotAddValuesThatTheSourceLacks(t *testing.T) {
	client := apitest.NewSignedInClient(t, withSuggestion(t, api.ExtractedFields{
		CompanyName: new("Invented Title"), FileNumber: new("4821"), SignerNames: []string{"Ada Lovelace"}, SignerPhone: new("512-555-0199"),
		Address: new("1 Main St"), StartsAt: new(time.Date(2027, 1, 22, 15, 0, 0, 0, time.UTC)), FeeCents: new(15000),
	}))

	fields := extractText(t, client, "Ada asked about 48213.")

	assert.Equal(t, api.ExtractedFields{SignerNames: []string{}}, fields)
}

func TestBuiltInResultStandsWhenTheLanguageModelFails(t *testing.T) {
	for name, option := range map[string]apitest.Option{
		"error status":  apitest.WithLanguageModel(t, http.StatusInternalServerError, ""),
		"invalid reply": apitest.WithLanguageModel(t, http.StatusOK, `{"feeCents": "many"}`),
	} {
		t.Run(name, func(t *testing.T) {
			fields := extractText(t, apitest.NewSignedInClient(t, option), "Signing for file LO-48213")

			assert.Equal(t, new("LO-48213"), fields.FileNumber)
		})
	}
}
