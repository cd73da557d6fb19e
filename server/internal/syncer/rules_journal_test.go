package syncer_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/journal"
)

func buildActValues() apitest.Values {
	return apitest.Values{
		"performedAt": apitest.Instant, "actType": "jurat", "signerName": "Mei Lin", "signerAddress": "",
		"idType": "passport", "idLast4": nil, "idIssuedOn": nil, "idExpiresOn": nil,
		"docTitle": "Affidavit", "feeCents": 1000, "address": "", "notes": "",
	}
}

// buildJournalVersion returns a correctly hashed version that follows previous, or version 1 when previous is nil.
func buildJournalVersion(t *testing.T, entryID uuid.UUID, previous *api.Change, payloadOverrides apitest.Values) api.Change {
	t.Helper()
	position := apitest.Values{"entryId": entryID, "version": 1, "reason": nil}
	prevHash := journal.GenesisHash
	if previous != nil {
		position["version"], position["reason"] = previous.Values["version"].(int)+1, "typo"
		prevHash = previous.Values["hash"].(string)
	}
	content := buildActValues()
	maps.Copy(content, apitest.Values{"recordedAt": apitest.Instant, "paperReference": "", "signature": nil, "photos": []any{}})
	maps.Copy(content, position)
	maps.Copy(content, payloadOverrides)
	payload, err := json.Marshal(content)
	require.NoError(t, err)
	return apitest.BuildCreate(api.RecordTypeJournalVersions, position, apitest.Values{
		"payload": string(payload), "prevHash": prevHash, "hash": journal.ComputeHash(prevHash, string(payload)),
	})
}

func recordJournalEntry(t *testing.T, client *apitest.Client, orderID *uuid.UUID) (entry, version api.Change) {
	t.Helper()
	entry = apitest.BuildCreate(api.RecordTypeJournalEntries, apitest.Values{"orderId": orderID})
	version = buildJournalVersion(t, entry.ID, nil, nil)
	client.MustPush(t, entry, version)
	return entry, version
}

func getJournalChain(t *testing.T, client *apitest.Client, entryID uuid.UUID) []api.JournalVersion {
	t.Helper()
	return apitest.DecodeOK[api.JournalChain](t, client.Get(t, "/journal/"+entryID.String()+"/versions")).Versions
}

func TestSharedHashVectorsAreAcceptedAndReturnedByteForByte(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	content, err := os.ReadFile("../../api/testdata/journal_hashes.json")
	require.NoError(t, err)
	var vectors []struct{ Name, PrevHash, Payload, Hash string }
	require.NoError(t, json.Unmarshal(content, &vectors))
	require.NotEmpty(t, vectors)

	for index, vector := range vectors {
		t.Run(vector.Name, func(t *testing.T) {
			var payload api.JournalPayload
			require.NoError(t, json.Unmarshal([]byte(vector.Payload), &payload))
			entry := apitest.BuildCreate(api.RecordTypeJournalEntries, apitest.Values{"orderId": nil})
			entry.ID = payload.EntryID

			client.MustPush(t, entry, apitest.BuildCreate(api.RecordTypeJournalVersions, apitest.Values{
				"entryId": entry.ID, "version": payload.Version, "reason": payload.Reason,
				"payload": vector.Payload, "prevHash": vector.PrevHash, "hash": vector.Hash,
			}))

			assert.Equal(t, vector.Hash, journal.ComputeHash(vector.PrevHash, vector.Payload))
			assert.Equal(t, vector.Payload, getJournalChain(t, client, entry.ID)[index].Payload)
		})
	}
}

func TestRejectedEntryLeavesNoGapInNumbers(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	recordJournalEntry(t, client, nil)
	entry := apitest.BuildCreate(api.RecordTypeJournalEntries, apitest.Values{"orderId": nil})
	apitest.RequireRejection(t, client.Push(t, entry), api.ErrorCodeJournalChainBroken)

	records := client.MustPush(t, entry, buildJournalVersion(t, entry.ID, nil, nil))

	assert.Equal(t, 2, *records.JournalEntries[0].Seq)
}

func TestJournalRowsCannotBeChangedOrDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	entry, version := recordJournalEntry(t, client, nil)
	photo := apitest.BuildAttachment(entry.ID, []byte("photo"), apitest.Values{"parentType": "journal"})
	client.MustPush(t, photo)
	replacement := buildJournalVersion(t, entry.ID, nil, apitest.Values{"signerName": "Sam Ortiz"})

	for name, change := range map[string]api.Change{
		"move the entry to an order": apitest.BuildUpdate(entry, apitest.Values{"orderId": order.ID}),
		"delete the entry":           apitest.BuildDelete(entry),
		"replace the version":        apitest.BuildUpdate(version, replacement.Values),
		"delete the version":         apitest.BuildDelete(version),
		"delete the photo":           apitest.BuildDelete(photo),
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireRejection(t, client.Push(t, change), api.ErrorCodeJournalImmutable)
		})
	}
}

func TestCreatingStoredVersionAgainChangesNothing(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, version := recordJournalEntry(t, client, nil)
	expectedChain := getJournalChain(t, client, entry.ID)
	replacement := buildJournalVersion(t, entry.ID, nil, apitest.Values{"signerName": "Sam Ortiz"})
	replacement.ID = version.ID

	client.MustPush(t, replacement)

	assert.Equal(t, expectedChain, getJournalChain(t, client, entry.ID))
}

func TestJournalRouteIsReadOnly(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, version := recordJournalEntry(t, client, nil)

	for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete} {
		response := client.SendJSON(t, method, "/journal/"+entry.ID.String()+"/versions", version.Values)

		assert.Equal(t, http.StatusNotFound, response.StatusCode, method)
	}
}

func TestVersionThatBreaksChainIsRejected(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, first := recordJournalEntry(t, client, nil)
	second := buildJournalVersion(t, entry.ID, &first, nil)
	otherFirst := buildJournalVersion(t, entry.ID, nil, apitest.Values{"signerName": "Sam Ortiz"})

	for name, change := range map[string]api.Change{
		"skips a version":           buildJournalVersion(t, entry.ID, &second, nil),
		"follows another hash":      buildJournalVersion(t, entry.ID, &otherFirst, nil),
		"has a wrong hash":          apitest.BuildCreate(second.Type, second.Values, apitest.Values{"hash": first.Values["hash"]}),
		"names another entry":       buildJournalVersion(t, entry.ID, &first, apitest.Values{"entryId": uuid.New()}),
		"hashes a different reason": buildJournalVersion(t, entry.ID, &first, apitest.Values{"reason": "wrong fee"}),
	} {
		t.Run(name, func(t *testing.T) {
			apitest.RequireRejection(t, client.Push(t, change), api.ErrorCodeJournalChainBroken)
		})
	}
}

func TestPayloadMustFollowItsSchema(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, first := recordJournalEntry(t, client, nil)

	response := client.Push(t, buildJournalVersion(t, entry.ID, &first, apitest.Values{"idLast4": "12345"}))

	assert.Contains(t, apitest.RequireRejection(t, response, api.ErrorCodeInvalidRecord).Fields, "payload.idLast4")
}

func TestAmendmentNeedsReason(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, first := recordJournalEntry(t, client, nil)
	amendment := buildJournalVersion(t, entry.ID, &first, apitest.Values{"reason": nil})
	amendment.Values["reason"] = nil

	response := client.Push(t, amendment)

	assert.Contains(t, apitest.RequireRejection(t, response, api.ErrorCodeInvalidRecord).Fields, "reason")
}

func TestSecondAmendmentOfOneVersionConflicts(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, first := recordJournalEntry(t, client, nil)
	client.MustPush(t, buildJournalVersion(t, entry.ID, &first, apitest.Values{"notes": "phone"}))

	response := client.Push(t, buildJournalVersion(t, entry.ID, &first, apitest.Values{"notes": "tablet"}))

	assert.Equal(t, &entry.ID, apitest.RequireRejection(t, response, api.ErrorCodeJournalVersionConflict).ExistingID)
}

func TestSecondRecordingOfOneDraftConflicts(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, _ := recordJournalEntry(t, client, nil)

	response := client.Push(t, entry, buildJournalVersion(t, entry.ID, nil, apitest.Values{"notes": "tablet"}))

	apitest.RequireRejection(t, response, api.ErrorCodeJournalVersionConflict)
}

func TestRecordedDraftStaysDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, _ := recordJournalEntry(t, client, nil)
	draft := apitest.BuildCreate(api.RecordTypeJournalDrafts, buildActValues())
	draft.ID = entry.ID

	records := client.MustPush(t, draft)

	assert.NotNil(t, records.JournalDrafts[0].DeletedAt)
}

func TestDeletingOrderUnlinksItsEntryAndKeepsChain(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	entry, _ := recordJournalEntry(t, client, &order.ID)
	expectedChain := getJournalChain(t, client, entry.ID)

	client.MustPush(t, apitest.BuildDelete(order))

	assert.Nil(t, client.Pull(t, "").Records.JournalEntries[0].OrderID)
	assert.Equal(t, expectedChain, getJournalChain(t, client, entry.ID))
}

func TestEntryForDeletedOrderIsAcceptedUnlinked(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, apitest.BuildDelete(order))

	recordJournalEntry(t, client, &order.ID)

	assert.Nil(t, client.Pull(t, "").Records.JournalEntries[0].OrderID)
}

func TestRestoringOrderRelinksItsEntry(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	recordJournalEntry(t, client, &order.ID)
	client.MustPush(t, apitest.BuildDelete(order))
	cursor := client.Pull(t, "").Cursor

	client.MustPush(t, apitest.BuildRestore(order))

	entries := client.Pull(t, cursor).Records.JournalEntries
	require.Len(t, entries, 1)
	assert.Equal(t, &order.ID, entries[0].OrderID)
}

func TestRestoringOrderLinksEntryRecordedWhileItWasDeleted(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	_, order := createOrder(t, client)
	client.MustPush(t, apitest.BuildDelete(order))
	recordJournalEntry(t, client, &order.ID)

	client.MustPush(t, apitest.BuildRestore(order))

	assert.Equal(t, &order.ID, client.Pull(t, "").Records.JournalEntries[0].OrderID)
}

func TestRestoringOrderChangesNoOtherEntry(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	company, order := createOrder(t, client)
	otherOrder := apitest.BuildOrder(company.ID, nil)
	client.MustPush(t, otherOrder)
	recordJournalEntry(t, client, &otherOrder.ID)
	recordJournalEntry(t, client, nil)
	client.MustPush(t, apitest.BuildDelete(order), apitest.BuildDelete(otherOrder))
	cursor := client.Pull(t, "").Cursor

	client.MustPush(t, apitest.BuildRestore(order))

	assert.Empty(t, client.Pull(t, cursor).Records.JournalEntries)
}

func TestChainOfAnotherOwnerIsEmpty(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entry, _ := recordJournalEntry(t, client, nil)

	assert.Empty(t, getJournalChain(t, client.Server.SignIn(t, "sam"), entry.ID))
}
