// Package apikey manages the keys with which sensors and POS systems call the ingest API.
package apikey

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

const (
	// secretPrefix lets secret scanners recognise a key.
	secretPrefix       = "fsk_"
	secretSuffixLength = 4
	// lastUseResolution limits how often a busy key's row is written.
	lastUseResolution = time.Minute
)

var keyStores = retailstore.JoinTable{Name: "api_key_stores", OwnerColumn: "api_key_id"}

// APIKey is a row of table api_keys.
type APIKey struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	Name  string
	// SecretHash is a plain SHA-256, which suffices for a secret of 128 random bits.
	SecretHash []byte
	// SecretSuffix is the end of the secret, by which an admin tells keys apart.
	SecretSuffix string
	CreatedAt    time.Time
	LastUsedAt   *time.Time
	// StoreIDs is read from table api_key_stores by selectStoreIDs.
	StoreIDs []uuid.UUID `gorm:"->;column:store_ids;serializer:json"`
}

// Input holds the fields of a key that an admin sets.
type Input struct {
	Name     string
	StoreIDs []uuid.UUID
}

// Service implements the operations on API keys.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// ListKeys returns the organisation's keys, newest first.
func (s *Service) ListKeys(ctx context.Context, scope access.Scope) ([]APIKey, error) {
	if err := scope.RequireAdmin(); err != nil {
		return nil, err
	}
	var keys []APIKey
	if err := s.DB.WithContext(ctx).Scopes(selectStoreIDs).Order("created_at DESC, id").Find(&keys, "org_id = ?", scope.OrgID).Error; err != nil {
		return nil, fmt.Errorf("list API keys: %w", err)
	}
	return keys, nil
}

// CreateKey creates a key and returns its secret, which is not stored. When keyID exists
// already, the call is a retry whose first response was lost, so it replaces that key.
func (s *Service) CreateKey(ctx context.Context, scope access.Scope, keyID uuid.UUID, input Input) (key APIKey, secret string, err error) {
	if err := scope.RequireAdmin(); err != nil {
		return APIKey{}, "", err
	}
	secret = secretPrefix + rand.Text()
	key = APIKey{
		ID:           keyID,
		OrgID:        scope.OrgID,
		Name:         strings.TrimSpace(input.Name),
		SecretHash:   hashSecret(secret),
		SecretSuffix: secret[len(secret)-secretSuffixLength:],
		CreatedAt:    s.Now(),
		StoreIDs:     lo.Uniq(input.StoreIDs),
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := retailstore.FindStores(ctx, tx, scope, key.StoreIDs); err != nil {
			return err
		}
		if err := tx.Delete(&APIKey{}, "org_id = ? AND id = ?", scope.OrgID, keyID).Error; err != nil {
			return err
		}
		if err := tx.Create(&key).Error; err != nil {
			return err
		}
		return keyStores.ReplaceStores(tx, keyID, key.StoreIDs)
	})
	if err != nil {
		return APIKey{}, "", fmt.Errorf("create API key: %w", err)
	}
	return key, secret, nil
}

// RevokeKey deletes a key. The next request with its secret is refused.
func (s *Service) RevokeKey(ctx context.Context, scope access.Scope, keyID uuid.UUID) error {
	if err := scope.RequireAdmin(); err != nil {
		return err
	}
	return database.DeleteRow[APIKey](s.DB.WithContext(ctx).Where("org_id = ? AND id = ?", scope.OrgID, keyID), "API key")
}

// Authenticate verifies a secret and records its use. The scope has the key's stores and no role.
func (s *Service) Authenticate(ctx context.Context, secret string) (access.Scope, error) {
	var key APIKey
	err := s.DB.WithContext(ctx).Scopes(selectStoreIDs).Take(&key, "secret_hash = ?", hashSecret(secret)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return access.Scope{}, apperror.New(apperror.Unauthenticated, "invalidApiKey", "API key is missing, invalid or revoked")
	}
	if err != nil {
		return access.Scope{}, fmt.Errorf("find API key: %w", err)
	}
	if now := s.Now(); key.LastUsedAt == nil || now.Sub(*key.LastUsedAt) >= lastUseResolution {
		if err := s.DB.WithContext(ctx).Model(&key).Update("last_used_at", now).Error; err != nil {
			return access.Scope{}, fmt.Errorf("record API key use: %w", err)
		}
	}
	return access.Scope{OrgID: key.OrgID, StoreIDs: key.StoreIDs}, nil
}

func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}

// selectStoreIDs is a GORM scope that loads APIKey.StoreIDs in the same statement.
func selectStoreIDs(query *gorm.DB) *gorm.DB {
	return query.Select("api_keys.*, to_json(ARRAY(SELECT store_id FROM api_key_stores WHERE api_key_id = api_keys.id)) AS store_ids")
}
