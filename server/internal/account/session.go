package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/database"
)

const sessionLifetime = 90 * 24 * time.Hour

var (
	errInvalidCredentials = apperror.NewForField(apperror.Unauthenticated, "password", "invalidCredentials",
		"email or password is wrong")
	errInvalidToken   = apperror.New(apperror.Unauthenticated, "invalidToken", "bearer token is missing or invalid")
	errSessionExpired = apperror.New(apperror.Unauthenticated, "sessionExpired", "session has expired")
	errSessionRevoked = apperror.New(apperror.Unauthenticated, "sessionRevoked", "session was revoked")
)

// session is a row of table sessions. A token is valid only while its row exists.
type session struct {
	ID        uuid.UUID
	MemberID  uuid.UUID
	ExpiresAt time.Time
}

// SignInResult is a new session's bearer token and the account that it belongs to.
type SignInResult struct {
	Token        string
	Member       Member
	Organisation Organisation
}

// Principal is the authenticated sender of a request.
type Principal struct {
	SessionID uuid.UUID
	Member    Member
}

// SignIn verifies credentials and starts a session.
func (s *Service) SignIn(ctx context.Context, caller Caller, credentials Credentials) (SignInResult, error) {
	organisation, member, err := s.findAccount(ctx, credentials.Hostname, credentials.Email)
	if err != nil {
		return SignInResult{}, err
	}
	err = s.Limiter.LimitFailures(ctx, signInRule, getAttemptSubject(caller, credentials), func() error {
		if !s.verifyPassword(member.PasswordHash, credentials.Password) {
			return errInvalidCredentials
		}
		return nil
	})
	if err != nil {
		return SignInResult{}, err
	}
	return s.startSession(ctx, organisation, member)
}

// Authenticate verifies a bearer token and loads its member, so that a removal or a changed
// role applies to the next request.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return Principal{}, err
	}
	var member Member
	err = database.UsePreparedStatements(s.DB).WithContext(ctx).Scopes(selectDetails).
		Take(&member, "id = (SELECT member_id FROM sessions WHERE id = ?)", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, errSessionRevoked
	}
	if err != nil {
		return Principal{}, fmt.Errorf("find session's member: %w", err)
	}
	return Principal{SessionID: sessionID, Member: member}, nil
}

// SignOut revokes the principal's session.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	if err := s.DB.WithContext(ctx).Delete(&session{}, "id = ?", principal.SessionID).Error; err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

func (s *Service) startSession(ctx context.Context, organisation Organisation, member Member) (SignInResult, error) {
	db := s.DB.WithContext(ctx)
	if err := db.Delete(&session{}, "member_id = ? AND expires_at < ?", member.ID, s.Now()).Error; err != nil {
		return SignInResult{}, fmt.Errorf("delete expired sessions: %w", err)
	}
	newSession := session{ID: uuid.New(), MemberID: member.ID, ExpiresAt: s.Now().Add(sessionLifetime)}
	// The condition keeps a sign-in with the old password from outliving a concurrent password change.
	result := db.Exec(`INSERT INTO sessions (id, member_id, expires_at)
		SELECT ?, id, ? FROM members WHERE id = ? AND password_hash = ? FOR SHARE`,
		newSession.ID, newSession.ExpiresAt, newSession.MemberID, member.PasswordHash)
	if result.Error != nil {
		return SignInResult{}, fmt.Errorf("create session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return SignInResult{}, errInvalidCredentials
	}
	claims := jwt.RegisteredClaims{ID: newSession.ID.String(), ExpiresAt: jwt.NewNumericDate(newSession.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.JWTSecret)
	if err != nil {
		return SignInResult{}, fmt.Errorf("sign token: %w", err)
	}
	return SignInResult{Token: token, Member: member, Organisation: organisation}, nil
}

func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.JWTSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	if errors.Is(err, jwt.ErrTokenExpired) {
		return uuid.Nil, errSessionExpired
	}
	if err != nil {
		return uuid.Nil, errInvalidToken
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return uuid.Nil, errInvalidToken
	}
	return sessionID, nil
}
