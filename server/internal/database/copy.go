package database

import (
	"database/sql"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// BulkTx is a transaction that can also run COPY, for which database/sql has no interface.
type BulkTx struct {
	*gorm.DB

	connection *sql.Conn
}

// RunBulkTransaction is gorm.DB.Transaction for a BulkTx. db must not be a transaction.
func RunBulkTransaction(db *gorm.DB, run func(BulkTx) error) error {
	return db.Connection(func(session *gorm.DB) error {
		connection := session.Statement.ConnPool.(*sql.Conn)
		return session.Session(&gorm.Session{NewDB: true}).Transaction(func(tx *gorm.DB) error {
			return run(BulkTx{DB: tx, connection: connection})
		})
	})
}

// CopyRows appends rowCount rows to table. PostgreSQL stores the first rows while getValues
// produces the next ones.
func (tx BulkTx) CopyRows(table string, columns []string, rowCount int, getValues func(index int) []any) error {
	rows := pgx.CopyFromSlice(rowCount, func(index int) ([]any, error) { return getValues(index), nil })
	return tx.connection.Raw(func(driverConnection any) error {
		connection := driverConnection.(*stdlib.Conn).Conn()
		_, err := connection.CopyFrom(tx.Statement.Context, pgx.Identifier{table}, columns, rows)
		return err
	})
}
