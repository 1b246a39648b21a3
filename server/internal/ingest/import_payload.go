package ingest

import (
	"database/sql/driver"
	"fmt"

	"github.com/google/uuid"
	"github.com/klauspost/compress/s2"
)

// importPayload is a row of table import_payloads.
type importPayload struct {
	JobID    uuid.UUID `gorm:"primaryKey"`
	RowsJSON compressedBytes
}

// compressedBytes is stored in the S2 format. Compressing a payload takes less time than
// sending it to PostgreSQL, logging it and reading it back.
type compressedBytes []byte

// Value implements driver.Valuer.
func (b compressedBytes) Value() (driver.Value, error) {
	return s2.Encode(nil, b), nil
}

// Scan implements sql.Scanner.
func (b *compressedBytes) Scan(source any) (err error) {
	compressed, ok := source.([]byte)
	if !ok {
		return fmt.Errorf("source is %T, expected []byte", source)
	}
	*b, err = s2.Decode(nil, compressed)
	return err
}
