package media

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"image"
	"image/gif"
	"image/jpeg"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/fixture"
)

// losslessWebP is the header of a 40 x 30 image.
const losslessWebP = "RIFF\x12\x00\x00\x00WEBPVP8L\x05\x00\x00\x00\x2f\x27\x40\x07\x00\x00"

func newSectionReader(content []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content)))
}

// newJPEG returns a 40 x 30 image whose EXIF segment holds tiffData.
func newJPEG(t *testing.T, tiffData []byte) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 40, 30)), nil))
	payload := slices.Concat([]byte("Exif\x00\x00"), tiffData)
	segment := slices.Concat(binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(2+len(payload))), payload)
	return slices.Insert(content.Bytes(), 2, segment...)
}

func newOrientationTIFF(orientation byte) []byte {
	header, tag := "MM\x00\x2a\x00\x00\x00\x08\x00\x01", "\x01\x12\x00\x03\x00\x00\x00\x01"
	return append([]byte(header+tag), 0, orientation, 0, 0, 0, 0, 0, 0)
}

func TestProbeImageDetectsFormat(t *testing.T) {
	contentsByType := map[string][]byte{
		"image/png":  fixture.NewPNG(t, 40, 30),
		"image/jpeg": newJPEG(t, newOrientationTIFF(1)),
		"image/webp": []byte(losslessWebP),
	}
	for contentType, content := range contentsByType {
		t.Run(contentType, func(t *testing.T) {
			metadata, err := probeImage(newSectionReader(content))

			require.NoError(t, err)
			assert.Equal(t, Metadata{ContentType: contentType, Width: 40, Height: 30}, metadata)
		})
	}
}

func TestProbeImageAppliesOrientation(t *testing.T) {
	for orientation, expectedWidth := range map[byte]int{1: 40, 2: 40, 3: 40, 4: 40, 5: 30, 6: 30, 7: 30, 8: 30, 9: 40} {
		t.Run(fmt.Sprint(orientation), func(t *testing.T) {
			metadata, err := probeImage(newSectionReader(newJPEG(t, newOrientationTIFF(orientation))))

			require.NoError(t, err)
			assert.Equal(t, []int{expectedWidth, 70 - expectedWidth}, []int{metadata.Width, metadata.Height})
		})
	}
}

func TestProbeImageIgnoresMalformedEXIF(t *testing.T) {
	metadata, err := probeImage(newSectionReader(newJPEG(t, []byte("MM\x00\x2a\xff\xff\xff\xff"))))

	require.NoError(t, err)
	assert.Equal(t, 40, metadata.Width)
}

func TestProbeImageRefusesOtherContent(t *testing.T) {
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, image.NewGray(image.Rect(0, 0, 4, 3)), nil))
	contentsByName := map[string][]byte{
		"GIF":        gifContent.Bytes(),
		"SVG":        []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`),
		"empty file": {},
	}
	for name, content := range contentsByName {
		t.Run(name, func(t *testing.T) {
			_, err := probeImage(newSectionReader(content))

			assert.Equal(t, "unsupportedImage", apperror.GetCode(err))
		})
	}
}
