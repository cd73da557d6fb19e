// Package journal defines the hash chain of journal versions.
package journal

import (
	"crypto/sha256"
	"encoding/hex"
)

// GenesisHash is the prevHash of version 1.
const GenesisHash = "GENESIS"

// ComputeHash returns the hex SHA-256 of prevHash followed by the payload bytes that the app serialized.
func ComputeHash(prevHash, payload string) string {
	digest := sha256.Sum256([]byte(prevHash + payload))
	return hex.EncodeToString(digest[:])
}
