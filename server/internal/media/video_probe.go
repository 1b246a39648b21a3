package media

import (
	"cmp"
	"encoding/binary"
	"fmt"
	"io"
	"math"
	"strings"

	"github.com/abema/go-mp4"
	"github.com/samber/lo"

	"floorsight/server/internal/apperror"
)

const (
	maxClipDurationSec = 600

	// maxPayloadBytes bounds the memory that one parsed box takes.
	maxPayloadBytes = 4 << 20
	// maxBoxCount bounds the parsing time. It allows a fragment per frame in the longest clip.
	maxBoxCount = 1_000_000

	trunSampleDurationPresent = 0x000100
)

// track describes one trak box.
type track struct {
	id        uint32
	timescale uint32
	// fragmentTicks is the duration of the track's samples in moof boxes.
	fragmentTicks uint64
}

// movieParser collects what probeVideo needs. mp4.Probe is unsuitable, since it loads every sample table.
type movieParser struct {
	content  *io.SectionReader
	boxCount int

	contentType  string
	header       mp4.Mvhd
	currentTrack *track
	videoTrack   *track

	// defaultSampleTicks is the video track's default from its trex box.
	defaultSampleTicks uint32
	currentFragment    mp4.Tfhd
}

// probeVideo returns the type and duration of an MP4 or QuickTime video.
func probeVideo(content *io.SectionReader) (Metadata, error) {
	// Only QuickTime files may lack an ftyp box.
	parser := movieParser{content: content, contentType: "video/quicktime", currentTrack: &track{}}
	_, err := mp4.ReadBoxStructure(content, parser.visitBox)
	duration := parser.getDurationSec()
	if err != nil || duration == 0 {
		return Metadata{}, apperror.New(apperror.Invalid, "unsupportedVideo", "file is not a complete MP4 or MOV video")
	}
	// A nominal 10-minute recording is often a few frames longer.
	durationSec := max(1, math.Round(duration))
	if durationSec > maxClipDurationSec {
		return Metadata{}, apperror.New(apperror.Invalid, "clipTooLong",
			"video lasts %.0f s, expected at most %d s", durationSec, maxClipDurationSec)
	}
	return Metadata{ContentType: parser.contentType, DurationSec: int(durationSec)}, nil
}

// getDurationSec returns 0 when the file has no video track or states no duration.
func (p *movieParser) getDurationSec() float64 {
	if p.videoTrack == nil {
		return 0
	}
	// The header of a fragmented file usually omits the fragments.
	return max(
		convertTicksToSeconds(p.header.GetDuration(), p.header.Timescale),
		convertTicksToSeconds(p.videoTrack.fragmentTicks, p.videoTrack.timescale),
	)
}

func convertTicksToSeconds(ticks uint64, timescale uint32) float64 {
	if timescale == 0 {
		return 0
	}
	return float64(ticks) / float64(timescale)
}

func (p *movieParser) visitBox(handle *mp4.ReadHandle) (any, error) {
	box := handle.BoxInfo
	if p.boxCount++; p.boxCount > maxBoxCount {
		return nil, fmt.Errorf("file has more than %d boxes", maxBoxCount)
	}
	if box.Size > uint64(p.content.Size())-box.Offset {
		return nil, fmt.Errorf("%s box is truncated", box.Type)
	}
	boxTypes := lo.Map(handle.Path, func(boxType mp4.BoxType, _ int) string { return boxType.String() })
	switch "/" + strings.Join(boxTypes, "/") {
	case "/moov", "/moov/trak", "/moov/trak/mdia", "/moov/mvex", "/moof", "/moof/traf":
		_, err := handle.Expand()
		return nil, err
	case "/ftyp", "/moov/mvhd", "/moov/trak/tkhd", "/moov/trak/mdia/mdhd", "/moov/trak/mdia/hdlr",
		"/moov/mvex/trex", "/moof/traf/tfhd":
		return nil, p.readPayload(handle)
	case "/moof/traf/trun":
		return nil, p.readSampleRun(handle)
	default:
		return nil, nil
	}
}

func (p *movieParser) readPayload(handle *mp4.ReadHandle) error {
	if handle.BoxInfo.Size > maxPayloadBytes {
		return fmt.Errorf("%s box exceeds %d bytes", handle.BoxInfo.Type, maxPayloadBytes)
	}
	payload, _, err := handle.ReadPayload()
	if err != nil {
		return err
	}
	switch box := payload.(type) {
	case *mp4.Ftyp:
		if box.MajorBrand != mp4.BrandQT() {
			p.contentType = "video/mp4"
		}
	case *mp4.Mvhd:
		p.header = *box
	case *mp4.Tkhd:
		p.currentTrack = &track{id: box.TrackID}
	case *mp4.Mdhd:
		p.currentTrack.timescale = box.Timescale
	case *mp4.Hdlr:
		if string(box.HandlerType[:]) == "vide" {
			p.videoTrack = cmp.Or(p.videoTrack, p.currentTrack)
		}
	case *mp4.Trex:
		if p.isVideoTrack(box.TrackID) {
			p.defaultSampleTicks = box.DefaultSampleDuration
		}
	case *mp4.Tfhd:
		p.currentFragment = *box
	case *mp4.Trun:
		for _, sample := range box.Entries {
			p.videoTrack.fragmentTicks += uint64(sample.SampleDuration)
		}
	}
	return nil
}

// readSampleRun adds the samples of a trun box to the video track's duration.
func (p *movieParser) readSampleRun(handle *mp4.ReadHandle) error {
	if !p.isVideoTrack(p.currentFragment.TrackID) {
		return nil
	}
	// go-mp4 allocates SampleCount entries even when they take no bytes in the file.
	var header struct{ VersionAndFlags, SampleCount uint32 }
	if err := binary.Read(p.content, binary.BigEndian, &header); err != nil {
		return err
	}
	if header.VersionAndFlags&trunSampleDurationPresent != 0 {
		return p.readPayload(handle)
	}
	sampleTicks := cmp.Or(p.currentFragment.DefaultSampleDuration, p.defaultSampleTicks)
	p.videoTrack.fragmentTicks += uint64(header.SampleCount) * uint64(sampleTicks)
	return nil
}

func (p *movieParser) isVideoTrack(trackID uint32) bool {
	return p.videoTrack != nil && p.videoTrack.id == trackID
}
