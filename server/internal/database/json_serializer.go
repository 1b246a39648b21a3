package database

import (
	"context"
	"reflect"

	"github.com/go-json-experiment/json"
	"gorm.io/gorm/schema"
)

// jsonSerializer is GORM's JSON serializer with a faster decoder, for columns that one request
// reads from many rows. A field selects it with the tag serializer:jsonv2.
type jsonSerializer struct {
	schema.JSONSerializer
}

func init() {
	schema.RegisterSerializer("jsonv2", jsonSerializer{})
}

// Scan implements schema.SerializerInterface.
func (s jsonSerializer) Scan(ctx context.Context, field *schema.Field, destination reflect.Value, source any) error {
	encoded, ok := source.([]byte)
	if !ok {
		return s.JSONSerializer.Scan(ctx, field, destination, source)
	}
	value := field.ReflectValueOf(ctx, destination)
	value.SetZero()
	return json.Unmarshal(encoded, value.Addr().Interface())
}
