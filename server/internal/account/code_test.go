package account

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

func TestGenerateCode(t *testing.T) {
	codes := lo.Times(1000, func(int) string { return generateCode() })

	t.Run("has three groups without ambiguous letters", func(t *testing.T) {
		for _, code := range codes {
			assert.Regexp(t, `^[0-9A-HJKMNP-Z]{4}(-[0-9A-HJKMNP-Z]{4}){2}$`, code)
		}
	})

	t.Run("does not repeat", func(t *testing.T) {
		assert.Empty(t, lo.FindDuplicates(codes))
	})
}

func TestHashCodeAcceptsTypingVariants(t *testing.T) {
	for _, typedCode := range []string{"ab01-cd23-ef45", "AB01CD23EF45", " AB01 CD23 EF45\n", "ABOI-CD23-EF45", "abol-cd23-ef45"} {
		assert.Equal(t, hashCode("AB01-CD23-EF45"), hashCode(typedCode), typedCode)
	}
}
