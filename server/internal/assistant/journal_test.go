package assistant_test

import (
	"encoding/json"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"inkroute.app/server/api"
	"inkroute.app/server/dev/apitest"
	"inkroute.app/server/internal/journal"
)

// addJournalEntry records a jurat of 10 dollars, with one version for each of signerNames.
func addJournalEntry(t *testing.T, client *apitest.Client, orderID *uuid.UUID, signerNames ...string) uuid.UUID {
	t.Helper()
	entry := apitest.BuildCreate(api.RecordTypeJournalEntries, apitest.Values{"orderId": orderID})
	changes, prevHash := []api.Change{entry}, "GENESIS"
	var reason *string
	for index, signerName := range signerNames {
		payload, err := json.Marshal(api.JournalPayload{
			EntryID: entry.ID, Version: index + 1, Reason: reason, RecordedAt: time.Now(), PerformedAt: time.Now(), SignerName: signerName,
			ActType: "jurat", IDType: "passport", IDLast4: new("7731"), DocTitle: "Name Affidavit", FeeCents: 1000, Photos: []api.JournalPhoto{},
		})
		require.NoError(t, err)
		hash := journal.ComputeHash(prevHash, string(payload))
		client.MustPush(t, append(changes, apitest.BuildCreate(api.RecordTypeJournalVersions, apitest.Values{
			"entryId": entry.ID, "version": index + 1, "payload": string(payload), "reason": reason, "prevHash": prevHash, "hash": hash,
		}))...)
		changes, prevHash, reason = nil, hash, new("typo")
	}
	return entry.ID
}

func TestJournalAnswerReadsTheLatestVersion(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entryID := addJournalEntry(t, client, nil, "Mei Harmon", "Mei Novak")

	assert.Equal(t, []uuid.UUID{entryID}, askQuestion(t, client, "journal entries for Novak").CitedIds)
	assert.Empty(t, askQuestion(t, client, "journal entries for Harmon").CitedIds)
	assert.Contains(t, askQuestion(t, client, "entry 1").Text, "Mei Novak")
}

func TestJournalAnswerStatesIDDigitsOnlyOnRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	addJournalEntry(t, client, nil, "Mei Novak")

	assert.NotContains(t, askQuestion(t, client, "What ID did Novak show?").Text, "7731")
	assert.Contains(t, askQuestion(t, client, "Last four of Novak's ID?").Text, "7731")
}

func TestAlteredJournalPayloadLeavesTheOtherEntriesAnswerable(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	intactID, alteredID := addJournalEntry(t, client, nil, "Mei Novak"), addJournalEntry(t, client, nil, "Sam Ortiz")

	for _, payload := range []string{
		"not json", "", "null",
		`{"performedAt":7}`, `{"performedAt":"-infinity"}`, fmt.Sprintf(`{"performedAt":%q,"feeCents":`, apitest.Instant),
	} {
		_, err := client.Server.Pool.Exec(t.Context(), "UPDATE journal_versions SET payload = $1 WHERE entry_id = $2", payload, alteredID)
		require.NoError(t, err)

		assert.Contains(t, askQuestion(t, client, "List my journal entries").CitedIds, intactID, payload)
	}
}

func TestJournalAnswerCountsAPayloadThatJSONBRefuses(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entryID := addJournalEntry(t, client, nil, "Mei Novak")

	_, err := client.Server.Pool.Exec(t.Context(), `UPDATE journal_versions SET payload = replace(payload, '"notes":""', '"notes":"\u0000\ud83d"')`)

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{entryID}, askQuestion(t, client, "How many jurats?").CitedIds)
}

func TestJournalAnswerReadsThePreviousVersionWhenTheLatestIsRemoved(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	entryID := addJournalEntry(t, client, nil, "Mei Harmon", "Mei Novak")

	_, err := client.Server.Pool.Exec(t.Context(), "DELETE FROM journal_versions WHERE version = 2")

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{entryID}, askQuestion(t, client, "journal entries for Harmon").CitedIds)
}

func TestJournalPeriodFollowsTheTimezoneOfTheProfile(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	profile := api.Change{Type: api.RecordTypeProfiles, ID: client.Session.OwnerID}
	client.MustPush(t, apitest.BuildUpdate(profile, apitest.Values{"timezone": "America/Los_Angeles"}))
	entryID := addJournalEntry(t, client, nil, "Mei Novak")

	_, err := client.Server.Pool.Exec(t.Context(), `UPDATE journal_versions SET payload = payload::jsonb || '{"performedAt":"2026-01-01T07:59:00.000Z"}'`)

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{entryID}, askQuestion(t, client, "journal entries in 2025").CitedIds)
	assert.Empty(t, askQuestion(t, client, "journal entries in 2026").CitedIds)
}

func TestEntriesOfOneInstantAreCitedInJournalOrder(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	var entryIDs []uuid.UUID
	for range 5 {
		entryIDs = append(entryIDs, addJournalEntry(t, client, nil, "Mei Novak"))
	}

	_, err := client.Server.Pool.Exec(t.Context(), `UPDATE journal_versions SET payload = payload::jsonb || '{"performedAt":"2026-01-01T18:00:00.000Z"}'`)

	require.NoError(t, err)
	assert.Equal(t, entryIDs, askQuestion(t, client, "How many jurats?").CitedIds)
}

// addOrderWithTwoEntries adds an order of 15 dollars whose journal fees are 20 dollars.
func addOrderWithTwoEntries(t *testing.T, client *apitest.Client) api.Change {
	t.Helper()
	company := apitest.BuildCompany("Lone Oak Title", nil)
	order := apitest.BuildOrder(company.ID, apitest.Values{"status": "completed", "feeCents": 1500})
	client.MustPush(t, company, order)
	addJournalEntry(t, client, &order.ID, "Mei Novak")
	addJournalEntry(t, client, &order.ID, "Sam Ortiz")
	return order
}

func TestNotarialFeesAreCappedAtTheFeeOfTheirOrder(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)
	addOrderWithTwoEntries(t, client)

	assert.Contains(t, askQuestion(t, client, "Notarial fees").Text, "are $15.00")
}

func TestNotarialFeesOfADeletedOrderCountInFull(t *testing.T) {
	t.Parallel()
	client := apitest.NewSignedInClient(t)

	client.MustPush(t, apitest.BuildDelete(addOrderWithTwoEntries(t, client)))

	assert.Contains(t, askQuestion(t, client, "Notarial fees").Text, "are $20.00")
}
