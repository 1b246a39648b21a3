package account

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
	"floorsight/server/internal/recommendation"
)

var hostnamePattern = regexp.MustCompile(`^[a-z0-9-]{3,40}$`)

// Organisation is a row of table organisations.
type Organisation struct {
	ID        uuid.UUID
	Hostname  string
	Name      string
	CreatedAt time.Time
}

// LookUpOrganisation returns the organisation with the given hostname.
func (s *Service) LookUpOrganisation(ctx context.Context, hostname string) (Organisation, error) {
	var organisation Organisation
	err := s.DB.WithContext(ctx).Take(&organisation, "hostname = ?", normalizeIdentifier(hostname)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Organisation{}, apperror.NewForField(apperror.NotFound, "hostname", "subscriptionNotFound",
			"no organisation has this hostname")
	}
	if err != nil {
		return Organisation{}, fmt.Errorf("look up organisation: %w", err)
	}
	return organisation, nil
}

// GetOrganisation returns the member's organisation.
func (s *Service) GetOrganisation(ctx context.Context, scope access.Scope) (Organisation, error) {
	return database.TakeRow[Organisation](s.DB.WithContext(ctx).Where("id = ?", scope.OrgID), "organisation")
}

// CreateOrganisation creates an organisation with its first admin and signs the admin in.
// When orgID exists already, the call is a retry and only signs in.
func (s *Service) CreateOrganisation(ctx context.Context, caller Caller, orgID uuid.UUID, name string, credentials Credentials) (SignInResult, error) {
	organisation := Organisation{
		ID:        orgID,
		Hostname:  normalizeIdentifier(credentials.Hostname),
		Name:      strings.TrimSpace(name),
		CreatedAt: s.Now(),
	}
	if !hostnamePattern.MatchString(organisation.Hostname) {
		return SignInResult{}, apperror.NewForField(apperror.Invalid, "hostname", "invalidHostname",
			"hostname does not match %s", hostnamePattern)
	}
	if err := s.countAddressAction(ctx, caller, "organisation"); err != nil {
		return SignInResult{}, err
	}
	admin, err := s.newAdmin(orgID, credentials)
	if err != nil {
		return SignInResult{}, err
	}

	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&organisation).Error; err != nil {
			return err
		}
		if err := recommendation.CreateDefaultRules(tx, orgID); err != nil {
			return err
		}
		return tx.Create(&admin).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		if existing, err := s.LookUpOrganisation(ctx, organisation.Hostname); err == nil && existing.ID == orgID {
			return s.SignIn(ctx, caller, credentials)
		}
		return SignInResult{}, apperror.NewForField(apperror.Conflict, "hostname", "hostnameTaken",
			"hostname %q belongs to another organisation", organisation.Hostname)
	}
	if err != nil {
		return SignInResult{}, fmt.Errorf("create organisation: %w", err)
	}
	return s.startSession(ctx, organisation, admin)
}

func (s *Service) newAdmin(orgID uuid.UUID, credentials Credentials) (Member, error) {
	email, err := parseEmail(credentials.Email)
	if err != nil {
		return Member{}, err
	}
	passwordHash, err := s.hashPassword(credentials.Password)
	if err != nil {
		return Member{}, err
	}
	return Member{
		ID:           uuid.New(),
		OrgID:        orgID,
		Email:        email,
		PasswordHash: passwordHash,
		Role:         access.Admin,
		CanViewVideo: true,
		StoreIDs:     []uuid.UUID{},
	}, nil
}
