package document

import (
	"bytes"
	"fmt"
	"os"
	"strings"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/semaphore"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

func readTestFile(t testing.TB, name string) []byte {
	t.Helper()
	content, err := os.ReadFile("../testdata/" + name)
	require.NoError(t, err)
	return content
}

func mustReadText(t testing.TB, content []byte) string {
	t.Helper()
	text, err := NewReader().ReadText(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	return text
}

func requireErrorCode(t *testing.T, err error, expectedCode api.ErrorCode) {
	t.Helper()
	var clientError *apperror.Error
	require.ErrorAs(t, err, &clientError)
	require.Equal(t, expectedCode, clientError.Body.Code)
}

// buildPDF returns a PDF whose pages say "page1", "page2" and so on. Poppler rebuilds its missing cross-reference table.
func buildPDF(pageCount int) []byte {
	var pages, references strings.Builder
	for number := 1; number <= pageCount; number++ {
		content := fmt.Sprintf("BT /F 6 Tf 20 700 Td (%s) Tj ET", strings.Repeat(fmt.Sprintf("page%d ", number), minTextLayerWordCount))
		fmt.Fprintf(&references, "%d 0 R ", 2*number+1)
		fmt.Fprintf(&pages, "%d 0 obj <</Type/Page/Parent 2 0 R/Contents %d 0 R>> endobj\n", 2*number+1, 2*number+2)
		fmt.Fprintf(&pages, "%d 0 obj <</Length %d>> stream\n%s\nendstream endobj\n", 2*number+2, len(content), content)
	}
	return fmt.Appendf(nil, `%%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Count %d/Kids[%s]/MediaBox[0 0 612 792]/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
%strailer <</Root 1 0 R>>`, pageCount, &references, &pages)
}

func buildEmail(t *testing.T, body string, attachment []byte) []byte {
	t.Helper()
	root, err := enmime.Builder().From("Desk", "desk@example.com").To("Dana", "dana@example.com").Subject("Order").
		Text([]byte(body)).AddAttachment(attachment, "application/octet-stream", "attachment").Build()
	require.NoError(t, err)
	var encoded bytes.Buffer
	require.NoError(t, root.Encode(&encoded))
	return encoded.Bytes()
}

func TestLoanPackageIsReadOnlyToItsFirstPages(t *testing.T) {
	text := mustReadText(t, buildPDF(150))

	assert.Contains(t, text, "page4 ")
	assert.NotContains(t, text, "page5 ")
}

func buildInvitation(startProperty string) []byte {
	return []byte(strings.Join([]string{
		"BEGIN:VCALENDAR", "VERSION:2.0", "BEGIN:VEVENT", "UID:1", startProperty, "SUMMARY:Okafor signing",
		`LOCATION:18 Elm St\, Waco`, "END:VEVENT", "END:VCALENDAR", "",
	}, "\r\n"))
}

func TestAttachedInvitationIsRead(t *testing.T) {
	text := mustReadText(t, buildEmail(t, "See the invitation.", buildInvitation("DTSTART:20270122T200000Z")))

	assert.Contains(t, text, "Okafor signing\n\nStart: January 22, 2027 8:00 PM UTC\nLocation: 18 Elm St, Waco\n")
}

func TestInvitationStartKeepsItsZone(t *testing.T) {
	for property, expected := range map[string]string{
		"DTSTART;TZID=America/Chicago:20270122T140000":       "January 22, 2027 8:00 PM UTC",
		"DTSTART;TZID=Central Standard Time:20270122T140000": "January 22, 2027 2:00 PM Central Standard Time",
		"DTSTART:20270122T140000":                            "January 22, 2027 2:00 PM ",
		"DTSTART;VALUE=DATE:20270122":                        "January 22, 2027",
	} {
		t.Run(property, func(t *testing.T) {
			assert.Contains(t, mustReadText(t, buildInvitation(property)), "Start: "+expected+"\n")
		})
	}
}

func TestFieldsetsOfHTMLAreSeparateLines(t *testing.T) {
	text := mustReadText(t, []byte("<html><fieldset><legend>Borrower</legend>Ada Okafor</fieldset><fieldset>$80</fieldset></html>"))

	assert.Equal(t, "Borrower\nAda Okafor\n$80", text)
}

func TestRepairMisreadWordChangesOnlyUnknownWords(t *testing.T) {
	for text, expected := range map[string]string{"Trevifio,": "Treviño,", "lron": "Iron", "Griffin": "Griffin", "loan": "loan", "Refi": "Refi", "Sofia": "Sofia"} {
		assert.Equal(t, expected, repairMisreadWord(text))
	}
}

func TestReadingLeavesNoTemporaryFile(t *testing.T) {
	temporaryDirectory := t.TempDir()
	t.Setenv("TMPDIR", temporaryDirectory)

	mustReadText(t, readTestFile(t, "base/dev-25.pdf"))
	_, err := NewReader().ReadText(t.Context(), bytes.NewReader(readTestFile(t, "encrypted.pdf")))

	require.Error(t, err)
	entries, err := os.ReadDir(temporaryDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestImageTimesOutWithoutAFreeSlot(t *testing.T) {
	content := readTestFile(t, "base/dev-26.png")
	synctest.Test(t, func(t *testing.T) {
		reader, startTime := Reader{slots: semaphore.NewWeighted(0)}, time.Now()

		_, err := reader.ReadText(t.Context(), bytes.NewReader(content))

		requireErrorCode(t, err, api.ErrorCodeUnavailable)
		assert.Equal(t, readTimeout, time.Since(startTime))
	})
}

func TestEmailIncludesTheAttachmentOfAnAttachedEmail(t *testing.T) {
	text := mustReadText(t, buildEmail(t, "Forwarding this.", buildEmail(t, "Order attached.", buildPDF(1))))

	assert.Regexp(t, `(?s)Forwarding this.*\f.*Order attached.*\f.*page1`, text)
}

func TestEmailWithAFullBodyIgnoresAnEncryptedAttachment(t *testing.T) {
	body := strings.Repeat("word ", minBodyWordCount)

	assert.Contains(t, mustReadText(t, buildEmail(t, body, readTestFile(t, "encrypted.pdf"))), "word word")
}

func TestEmailWithOnlyAnEncryptedAttachmentNamesTheCause(t *testing.T) {
	_, err := NewReader().ReadText(t.Context(), bytes.NewReader(buildEmail(t, "Attached.", readTestFile(t, "encrypted.pdf"))))

	requireErrorCode(t, err, api.ErrorCodeFileEncrypted)
}

func TestTextFileIsDecoded(t *testing.T) {
	for encodingName, content := range map[string]string{
		"UTF-8":        "José.",
		"Windows-1252": "Jos\xe9.",
		"UTF-16":       "\xff\xfeJ\x00o\x00s\x00\xe9\x00.\x00",
	} {
		assert.Contains(t, mustReadText(t, []byte(content)), "José", encodingName)
	}
}

func TestHTMLTableKeepsItsColumns(t *testing.T) {
	text, err := convertHTML(`<table><tr><th>Who<th>Where<tr><td>Ada <s>Obi</s>Okafor<td>1 Elm St<br>Waco, TX</table>`)

	require.NoError(t, err)
	assert.Equal(t, "Who\tWhere\nAda Okafor\t1 Elm St\n\tWaco, TX", text)
}

func BenchmarkReadText(b *testing.B) {
	for name, content := range map[string][]byte{
		"screenshot":   readTestFile(b, "base/dev-27.png"),
		"scanned PDF":  readTestFile(b, "base/dev-25.pdf"),
		"150-page PDF": buildPDF(150),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				mustReadText(b, content)
			}
		})
	}
}
