package media

import (
	"encoding/binary"
	"math"
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/abema/go-mp4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"floorsight/server/internal/apperror"
	"floorsight/server/internal/fixture"
)

// newFragmentedVideo returns a video whose samples last one second by default.
func newFragmentedVideo(t *testing.T, fragments ...[]byte) []byte {
	t.Helper()
	defaults := fixture.NewBox(t, &mp4.Trex{TrackID: 1, DefaultSampleDuration: fixture.VideoTimescale})
	return slices.Concat(
		fixture.NewBox(t, &mp4.Ftyp{MajorBrand: mp4.BrandISOM()}),
		fixture.NewMovieBox(t, 0, "vide", fixture.NewBox(t, &mp4.Mvex{}, defaults)),
		slices.Concat(fragments...),
	)
}

func newFragment(t *testing.T, trackID uint32, sampleRun []byte) []byte {
	t.Helper()
	header := fixture.NewBox(t, &mp4.Tfhd{TrackID: trackID})
	return fixture.NewBox(t, &mp4.Moof{}, fixture.NewBox(t, &mp4.Traf{}, header, sampleRun))
}

// newDefaultSampleRun returns a trun box whose samples have the default duration.
func newDefaultSampleRun(sampleCount uint32) []byte {
	return binary.BigEndian.AppendUint32([]byte("\x00\x00\x00\x10trun\x00\x00\x00\x00"), sampleCount)
}

func TestProbeVideoDetectsFormat(t *testing.T) {
	movie := fixture.NewMovieBox(t, time.Minute, "vide")
	testCases := []struct {
		name         string
		content      []byte
		expectedType string
	}{
		{"MP4", fixture.NewVideo(t, time.Minute), "video/mp4"},
		{"MOV", slices.Concat(fixture.NewBox(t, &mp4.Ftyp{MajorBrand: mp4.BrandQT()}), movie), "video/quicktime"},
		{"MOV without an ftyp box", movie, "video/quicktime"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			metadata, err := probeVideo(newSectionReader(testCase.content))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedType, metadata.ContentType)
		})
	}
}

func TestProbeVideoMeasuresDuration(t *testing.T) {
	explicitSampleRun := &mp4.Trun{SampleCount: 2, Entries: []mp4.TrunEntry{{SampleDuration: 3000}, {SampleDuration: 4000}}}
	explicitSampleRun.SetFlags(trunSampleDurationPresent)
	videoFragment := newFragment(t, 1, newDefaultSampleRun(30))
	testCases := []struct {
		name        string
		content     []byte
		expectedSec int
	}{
		{"exactly 10 minutes", fixture.NewVideo(t, 10*time.Minute), 600},
		{"one frame over 10 minutes", fixture.NewVideo(t, 10*time.Minute+40*time.Millisecond), 600},
		{"under one second", fixture.NewVideo(t, 200*time.Millisecond), 1},
		{"fragments with default durations", newFragmentedVideo(t, videoFragment, videoFragment), 60},
		{"a fragment with explicit durations", newFragmentedVideo(t, newFragment(t, 1, fixture.NewBox(t, explicitSampleRun))), 7},
		{"a fragment of another track", newFragmentedVideo(t, videoFragment, newFragment(t, 2, newDefaultSampleRun(900))), 30},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			metadata, err := probeVideo(newSectionReader(testCase.content))

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedSec, metadata.DurationSec)
		})
	}
}

func TestProbeVideoRefusesContent(t *testing.T) {
	truncatedSamples := []byte("\x00\x00\x10\x00mdat")
	testCases := []struct {
		name         string
		content      []byte
		expectedCode string
	}{
		{"601 seconds", fixture.NewVideo(t, 601*time.Second), "clipTooLong"},
		{"the largest sample count", newFragmentedVideo(t, newFragment(t, 1, newDefaultSampleRun(math.MaxUint32))), "clipTooLong"},
		{"audio only", fixture.NewMovieBox(t, time.Minute, "soun"), "unsupportedVideo"},
		{"no duration", fixture.NewVideo(t, 0), "unsupportedVideo"},
		{"truncated samples", slices.Concat(fixture.NewMovieBox(t, time.Minute, "vide"), truncatedSamples), "unsupportedVideo"},
		{"an image", fixture.NewPNG(t, 4, 3), "unsupportedVideo"},
		{"an empty file", nil, "unsupportedVideo"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := probeVideo(newSectionReader(testCase.content))

			assert.Equal(t, testCase.expectedCode, apperror.GetCode(err))
		})
	}
}

func TestProbeVideoAcceptsOrRefusesCorruptedContent(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 2))
	video := newFragmentedVideo(t, newFragment(t, 1, newDefaultSampleRun(30)))
	for range 500 {
		corrupted := slices.Clone(video)
		for range 3 {
			corrupted[random.IntN(len(corrupted))] = byte(random.Uint32())
		}

		metadata, err := probeVideo(newSectionReader(corrupted))

		isAccepted := metadata.DurationSec >= 1 && metadata.DurationSec <= maxClipDurationSec
		require.True(t, isAccepted || apperror.GetCode(err) != "", "content %x", corrupted)
	}
}
