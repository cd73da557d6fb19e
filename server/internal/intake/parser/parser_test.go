package parser_test

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/intake/parser"
	"inkroute.app/server/internal/intake/ranking"
)

var owner = parser.Owner{
	Name:         "Dana Reyes",
	BusinessName: "Bluebonnet Mobile Notary",
	Addresses:    []string{"900 Pecan St, Austin, TX 78701", ""},
	CompanyNames: []string{"Amberly", "Lone Oak Title, LLC", "Private client", "???"},
}

// parseText imports text on Wednesday, January 20, 2027 at 12:40 PM in Chicago.
func parseText(t testing.TB, text string) api.ExtractedFields {
	t.Helper()
	zone, err := time.LoadLocation("America/Chicago")
	require.NoError(t, err)
	return parser.Parse(text, time.Date(2027, 1, 20, 12, 40, 0, 0, zone), owner, ranking.TrainedModel)
}

// assertField checks the JSON value of one field for each text. An expected "" means a blank field.
func assertField(t *testing.T, fieldName string, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			value := toJSONValue(t, parseText(t, text+"\n\nSigning confirmation: 70001"))[fieldName]

			assert.Equal(t, expected, strings.TrimPrefix(fmt.Sprint(value), "<nil>"))
		})
	}
}

func toJSONValue(t testing.TB, fields api.ExtractedFields) map[string]any {
	t.Helper()
	encoded, err := json.Marshal(fields)
	require.NoError(t, err)
	var value map[string]any
	require.NoError(t, json.Unmarshal(encoded, &value))
	return value
}

func readSamples(t testing.TB, pattern string) []string {
	t.Helper()
	paths, err := filepath.Glob("../testdata/" + pattern)
	require.NoError(t, err)
	require.NotEmpty(t, paths)
	var samples []string
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(t, err)
		samples = append(samples, string(content))
	}
	return samples
}

func TestStartTime(t *testing.T) {
	assertField(t, "startsAt", map[string]string{
		"Item   Was       Now\nDate   1/21      1/22\nTime   3:00 PM   8:30 AM":      "2027-01-22T08:30:00-06:00",
		"Please push this to 1/25 at 1 PM.\n> Signer: Ada Okafor\n> When: 1/22 9 AM": "2027-01-25T13:00:00-06:00",
		"When: ~~Jan 22, 5:00 PM~~ Jan 22, 7:00 PM":                                  "2027-01-22T19:00:00-06:00",
		"Appt: 01/22/27 1600 LOCAL":                                                  "2027-01-22T16:00:00-06:00",
		"When: today at 10:30":                                                       "2027-01-20T10:30:00-06:00",
		"Thanks for the closing on 1/15 at 6 PM. Next one is Friday 5 PM.":           "2027-01-22T17:00:00-06:00",
		"Refi Thu Round Rock at 2pm":                                                 "2027-01-21T14:00:00-06:00",
		"Can you do tomorrow at 2?":                                                  "2027-01-21T14:00:00-06:00",
		"Meet them next Tuesday at 9":                                                "2027-01-26T09:00:00-06:00",
		"When: 3/16 3:00 PM Eastern":                                                 "2027-03-16T14:00:00-05:00",
		"We moved it from Thursday 2pm to Friday 4pm.":                               "2027-01-22T16:00:00-06:00",
		"Order date: 1/19/2027 9:00 AM\nAppt: 1/22 10:30 AM":                         "2027-01-22T10:30:00-06:00",
		"9:41\nThe signing is on Friday.":                                            "",
		"Friday 2pm. Friday 4pm.":                                                    "",
		"They can sign Friday at 2pm or 4pm.":                                        "",
		"Date: 1/22/2027\nTime: TBD":                                                 "",
		"Date: 2/30/2027\nTime: 2 PM":                                                "",
	})
}

func TestAppointmentDateIsSetOnlyWithoutATime(t *testing.T) {
	assertField(t, "appointmentDate", map[string]string{
		"Date: 1/22/2027\nTime: TBD":  "2027-01-22",
		"Date: 1/22/2027\nTime: 2 PM": "",
	})
}

func TestDueBackTime(t *testing.T) {
	assertField(t, "dueBackAt", map[string]string{
		"When: 1/22 2 PM\nThe signer is back in town at 3 PM.":           "",
		"When: 1/22 2 PM\nShip by noon the next business day.":           "2027-01-25T12:00:00-06:00",
		"When: 1/22 2 PM\nScans are due within 2 hours of the start.":    "2027-01-22T16:00:00-06:00",
		"When: 1/22 2 PM\nScans are due within 2 hours of completion.":   "",
		"When: 1/22 2 PM\nDocs will be emailed to you by 3 PM tomorrow.": "",
	})
}

func TestFee(t *testing.T) {
	assertField(t, "feeCents", map[string]string{
		"Can you do a seller tomorrow at 2? 125 ok?":            "12500",
		"Signer: Ada Okafor\n\nGet text alerts for $2.50":       "",
		"Notarial fee $25 + travel $50 = $75":                   "7500",
		"We pay $100. The title company pays $175.":             "",
		"We pay $100 plus $25 for printing.":                    "12500",
		"Fee: $150 (includes $25 travel)":                       "15000",
		"I raised the fee from $100 to $130.":                   "13000",
		"Fee: $90\nIf the signer is a no-show we pay $40.":      "9000",
		"Loan amount: $212,400\nCollect a cashier's check: $80": "",
	})
}

func TestSigningAddress(t *testing.T) {
	assertField(t, "address", map[string]string{
		"Location: 95-1042 Kuahiwi St, Mililani, HI 96789":                            "95-1042 Kuahiwi St, Mililani, HI 96789",
		"Location\n18 Elm St\nUnit 6\nWaco, TX 76701":                                 "18 Elm St, Unit 6, Waco, TX 76701",
		"Meet in Room 412, 18 Elm St, Waco, TX 76701.":                                "18 Elm St, Room 412, Waco, TX 76701",
		"meet at 18 elm st waco after lunch":                                          "18 Elm St Waco",
		"Location: 1 Elm St, Waco, TX 76701\nLocation: 2 Oak Ave, Waco, TX 76702":     "",
		"Meet at 18 Elm St, Kansas City":                                              "18 Elm St, Kansas City",
		"Location: Old Mill Rd, Waco, TX 76701":                                       "",
		"Property: 1 Elm St, Waco, TX 76701\nLocation: 2 OAK AVE APT 4 WACO TX 76702": "2 Oak Ave Apt 4 Waco, TX 76702",
		"Property: 1 Elm St, Waco, TX 76701\nSigning address: same as property":       "1 Elm St, Waco, TX 76701",
		"Property: 1 Elm St, Waco, TX 76701":                                          "",
		"Ship the package to 1 Elm St, Waco, TX 76701.":                               "",
		"900 Pecan St\nAustin, TX 78701":                                              "",
	})
}

func TestFileNumber(t *testing.T) {
	assertField(t, "fileNumber", map[string]string{
		"File: SUN-8812":                        "SUN-8812",
		"TITLE FILE/WV2709155":                  "WV2709155",
		"File #: 555123\nFile #: 555987":        "",
		"Order #: 555123\nEscrow #: TX-27-0042": "TX-27-0042",
		"Loan file 8812345, order 555123":       "555123",
	})
}

func TestCompanyName(t *testing.T) {
	assertField(t, "companyName", map[string]string{
		"Old Colony Title\nSigner: Ada Okafor":                                    "Old Colony Title",
		"Hired by: Midnight Sun Title":                                            "Midnight Sun Title",
		"Harbor Notary Link\n\nInstructions from Brightline Title: use blue ink.": "Harbor Notary Link",
		"Nina Castell at Brightline Title gave me your number.":                   "",
		"Lender: Northgale Bank\nHired by: Brightline Closings":                   "Brightline Closings",
		"Assigned by First Harbor Title":                                          "First Harbor Title",
		"Harbor Closing Connection assigned you a refinance.":                     "Harbor Closing Connection",
		"Initial Closing Disclosure":                                              "",
		"Harbor Notary Link\nLaw firm: Castell Legal Group":                       "Harbor Notary Link",
		"Quillmere, LLC took this order for Brightline Title.":                    "",
		"LONE OAK TITLE":                     "Lone Oak Title, LLC",
		"Another one from Amberly for you.":  "Amberly",
		"Lender: Northgale Bank":             "",
		"Bluebonnet Mobile Notary":           "",
		"This is for a private client today": "",
	})
}

func TestDocumentType(t *testing.T) {
	assertField(t, "docType", map[string]string{
		"Hi, have a VA refi tomorrow. Interested?\nI can do it. Got it thanks": "refinance",
		"Side\nSeller":              "seller",
		"I need my will notarized.": "general",
	})
}

func TestSignerNames(t *testing.T) {
	assertField(t, "signerNames", map[string]string{
		"Signers: Ada Okafor\n512-555-0134\nTom Becker\n512-555-0135":  "[Ada Okafor Tom Becker]",
		"Borrowers: Sun-Hee Pak and Douglas Pak":                       "[Sun-Hee Pak Douglas Pak]",
		"Signers: Mr. and Mrs. Okafor (Ada and Emeka)":                 "[Ada Okafor Emeka Okafor]",
		"Borrower: ADA OKAFOR, A WIDOW":                                "[Ada Okafor]",
		"This is Tom Becker. I need my will notarized tomorrow at 2.":  "[Tom Becker]",
		"Primary borrower: Ada Ngozi\nOkafor Becker":                   "[]",
		"The buyers are Mei Lin and Tom Becker. Tom signs separately.": "[]",
		"Borrowers: Anh Thu Le, Wei Sun":                               "[Anh Thu Le Wei Sun]",
		"Borrower: Ada Okafor\nNotes: Tom Becker must sign the deed.":  "[]",
		"Buyer: Tom Becker (will not attend)":                          "[]",
		"Borrowers: OKAFOR, ADA & EMEKA":                               "[Ada Okafor Emeka Okafor]",
		"Signers: Tom, Ann and Bob Becker":                             "[Tom Becker Ann Becker Bob Becker]",
		"Seller: Dr. Tom Becker, Jr., Trustee":                         "[Tom Becker Jr.]",
		"Type: Seller\nBuyer: Mei Lin\nSeller: Amy Good":               "[Amy Good]",
		"Notary: Dana Reyes\nLoan officer: Trent Majewski":             "[]",
	})
}

func TestSignerPhone(t *testing.T) {
	assertField(t, "signerPhone", map[string]string{
		"Signer: Ada Okafor\nPhone: 512.555.0134":                                "(512) 555-0134",
		"Signer: Ada Okafor\nHome phone: 512-555-0100\nCell: 5125550134":         "(512) 555-0134",
		"The borrower is Ada Okafor. Her cell is +1 (512) 555-0134.":             "(512) 555-0134",
		"Signer: Ada Okafor\nEscrow officer: Nina Castell\nPhone: 512-555-0100":  "",
		"The borrower is Ada Okafor. If she is late, call me at (512) 555-0100.": "",
		"Signer: Ada Okafor\nIf Ada has questions, call us at (512) 555-0100.":   "",
	})
}

func TestSidebarDoesNotInterleaveWithTheMainColumn(t *testing.T) {
	fields := parseText(t, `Our order           Borrowers
GH-11862
                    Ada Okafor
Title file
                    Emeka Okafor
STL-270941
Loan                Location
5108837264          18 Elm St
                    Waco, TX 76701`)

	assert.Equal(t, []string{"Ada Okafor", "Emeka Okafor"}, fields.SignerNames)
	assert.Equal(t, new("18 Elm St, Waco, TX 76701"), fields.Address)
	assert.Equal(t, new("STL-270941"), fields.FileNumber)
}

func TestLongTermsDoNotDisplaceTheFeeBelowThem(t *testing.T) {
	terms := strings.Repeat("We deduct $25 for each missed signature.\n", 30)

	fields := parseText(t, terms+"\nRefinance signing\nBorrower: Ada Okafor\nWhen: 1/22 2 PM\nNotary fee: $150")

	assert.Equal(t, new(150_00), fields.FeeCents)
}

func TestBulkMailIsNotAnOrder(t *testing.T) {
	fields := parseText(t, "Learn the HELOC signing on Friday at 7 PM.\nLocation: 1 Elm St, Waco, TX 76701\nFee: $79\nUnsubscribe")

	assert.Equal(t, api.ExtractedFields{SignerNames: []string{}}, fields)
}

func TestPaymentForAPastSigningIsNotAnOrder(t *testing.T) {
	fields := parseText(t, "Order: 555123\nSigner: Ada Okafor\nSigning date: 1/7/2027 2 PM\nAmount paid: $100")

	assert.Equal(t, api.ExtractedFields{SignerNames: []string{}}, fields)
}

func TestTypographyDoesNotChangeTheResult(t *testing.T) {
	for name, replacer := range map[string]*strings.Replacer{
		"CRLF":                strings.NewReplacer("\n", "\r\n"),
		"non-breaking spaces": strings.NewReplacer(" ", "\u00a0"),
		"curly quotes":        strings.NewReplacer("'", "’"),
		"trailing spaces":     strings.NewReplacer("\n", "  \n"),
		"zero-width spaces":   strings.NewReplacer(":", "\u200b:"),
	} {
		t.Run(name, func(t *testing.T) {
			for _, sample := range readSamples(t, "base/*.txt") {
				assert.Equal(t, toJSONValue(t, parseText(t, sample)), toJSONValue(t, parseText(t, replacer.Replace(sample))))
			}
		})
	}
}

func FuzzParseReturnsSchemaValidFields(f *testing.F) {
	spec, err := api.LoadSpec()
	require.NoError(f, err)
	for _, sample := range readSamples(f, "*/*.txt") {
		f.Add(sample)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.NoError(t, spec.Components.Schemas["ExtractedFields"].Value.VisitJSON(toJSONValue(t, parseText(t, text))))
	})
}

func repeatToMaxLength(text string) string {
	return strings.Repeat(text, parser.MaxTextBytes/len(text)+1)
}

func BenchmarkParse(b *testing.B) {
	sample := readSamples(b, "base/dev-08.txt")[0]
	for name, text := range map[string]string{
		"long confirmation":  sample,
		"maximum length":     repeatToMaxLength(sample),
		"only amounts":       repeatToMaxLength("$1 "),
		"dense sentences":    repeatToMaxLength("Ada Okafor signs 1/22 at 2 PM at 18 Elm St, Waco, TX 76701 for $150.\n"),
		"only wrapped names": repeatToMaxLength("Borrowers: Tom Becker and Ada\nOkafor\n"),
	} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				parseText(b, text)
			}
		})
	}
}
