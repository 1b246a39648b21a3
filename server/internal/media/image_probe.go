package media

import (
	"image"
	// These imports register their formats with image.DecodeConfig.
	_ "image/jpeg"
	_ "image/png"
	"io"

	"github.com/bep/imagemeta"
	// Likewise.
	_ "golang.org/x/image/webp"

	"floorsight/server/internal/apperror"
)

// EXIF orientations 5 to 8 include a quarter turn.
const (
	firstTransposedOrientation = 5
	lastTransposedOrientation  = 8
)

var imageFormatsByName = map[string]imagemeta.ImageFormat{
	"jpeg": imagemeta.JPEG,
	"png":  imagemeta.PNG,
	"webp": imagemeta.WebP,
}

// probeImage returns the type and displayed size of a PNG, JPEG or WebP image. It decodes no pixels.
func probeImage(content *io.SectionReader) (Metadata, error) {
	config, formatName, err := image.DecodeConfig(content)
	format, isSupported := imageFormatsByName[formatName]
	if err != nil || !isSupported || config.Width == 0 || config.Height == 0 {
		return Metadata{}, apperror.New(apperror.Invalid, "unsupportedImage", "file is not a PNG, JPEG or WebP image")
	}
	metadata := Metadata{ContentType: "image/" + formatName, Width: config.Width, Height: config.Height}
	if isTransposed(io.NewSectionReader(content, 0, content.Size()), format) {
		metadata.Width, metadata.Height = config.Height, config.Width
	}
	return metadata, nil
}

// isTransposed reports whether the image's EXIF orientation swaps its width and height.
func isTransposed(content io.ReadSeeker, format imagemeta.ImageFormat) bool {
	var orientation uint16
	// Image viewers ignore malformed EXIF data, so an error leaves the image upright.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R:               content,
		ImageFormat:     format,
		Sources:         imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return firstTransposedOrientation <= orientation && orientation <= lastTransposedOrientation
}
