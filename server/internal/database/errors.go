package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

// SQLSTATE codes.
const (
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
	adminShutdown            = "57P01"
)

// IsInvalidText reports whether PostgreSQL refused text with a NUL character or invalid UTF-8.
func IsInvalidText(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (postgresError.Code == characterNotInRepertoire || postgresError.Code == untranslatableCharacter)
}

// IsMissingReference reports whether a write referred to a row that does not exist. Operations
// look such rows up first, so the row was deleted concurrently.
func IsMissingReference(err error) bool {
	return errors.Is(err, gorm.ErrForeignKeyViolated)
}

// IsUnavailable reports whether PostgreSQL refused or dropped a connection.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code == adminShutdown
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn)
}
