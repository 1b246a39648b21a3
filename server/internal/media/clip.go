package media

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"floorsight/server/internal/access"
	"floorsight/server/internal/calendar"
	"floorsight/server/internal/database"
	"floorsight/server/internal/retailstore"
)

// Clip is a row of table clips, with its file.
type Clip struct {
	ID         uuid.UUID
	StoreID    uuid.UUID
	Camera     string
	RecordedAt time.Time
	FileID     uuid.UUID
	File       File
}

// ClipIndex lists a store's cameras and the local dates on which a clip starts, both ascending.
type ClipIndex struct {
	Cameras []string
	Dates   []calendar.Date
}

// GetEnd returns the first instant after the recording.
func (c Clip) GetEnd() time.Time {
	return c.RecordedAt.Add(time.Duration(c.File.DurationSec) * time.Second)
}

// Covers reports whether the camera was recording at instant.
func (c Clip) Covers(instant time.Time) bool {
	return !instant.Before(c.RecordedAt) && instant.Before(c.GetEnd())
}

// FindClip returns a clip that the member may play.
func FindClip(ctx context.Context, db *gorm.DB, scope access.Scope, clipID uuid.UUID) (Clip, error) {
	query := db.WithContext(ctx).Joins("File").Joins("JOIN stores ON stores.id = clips.store_id").Scopes(scope.FilterStores)
	clip, err := database.TakeRow[Clip](query.Where("clips.id = ?", clipID), "clip")
	if err != nil {
		return Clip{}, err
	}
	if err := scope.RequireVideo(); err != nil {
		return Clip{}, err
	}
	return clip, nil
}

// ListClipsNear returns, newest first, a superset of the clips that cover an instant from
// start to end. The caller has checked the member's access to store and to video.
func ListClipsNear(ctx context.Context, db *gorm.DB, store retailstore.Store, start, end time.Time) ([]Clip, error) {
	return listClips(ctx, db.Where("clips.recorded_at BETWEEN ? AND ?", start.Add(-maxClipDurationSec*time.Second), end), store)
}

// GetClip returns a clip that the member may play.
func (s *Service) GetClip(ctx context.Context, scope access.Scope, clipID uuid.UUID) (Clip, error) {
	return FindClip(ctx, s.DB, scope, clipID)
}

// ListClips returns a store's clips, newest first: those that start on date, or all when date is nil.
func (s *Service) ListClips(ctx context.Context, scope access.Scope, storeID uuid.UUID, date *calendar.Date) ([]Clip, error) {
	store, err := s.findStoreForVideo(ctx, scope, storeID)
	if err != nil {
		return nil, err
	}
	if date == nil {
		return listClips(ctx, s.DB, store)
	}
	start, end := calendar.Range{From: *date, To: *date}.GetInstantBounds()
	clips, err := ListClipsNear(ctx, s.DB, store, start, end)
	if err != nil {
		return nil, err
	}
	return lo.Filter(clips, func(clip Clip, _ int) bool { return store.TimeZone.GetDate(clip.RecordedAt) == *date }), nil
}

// GetClipIndex returns the cameras and dates of a store's clips.
func (s *Service) GetClipIndex(ctx context.Context, scope access.Scope, storeID uuid.UUID) (ClipIndex, error) {
	store, err := s.findStoreForVideo(ctx, scope, storeID)
	if err != nil {
		return ClipIndex{}, err
	}
	var clips []Clip
	if err := s.DB.WithContext(ctx).Select("camera", "recorded_at").Find(&clips, "store_id = ?", store.ID).Error; err != nil {
		return ClipIndex{}, fmt.Errorf("index clips: %w", err)
	}
	index := ClipIndex{
		Cameras: lo.UniqMap(clips, func(clip Clip, _ int) string { return clip.Camera }),
		Dates:   lo.UniqMap(clips, func(clip Clip, _ int) calendar.Date { return store.TimeZone.GetDate(clip.RecordedAt) }),
	}
	slices.Sort(index.Cameras)
	slices.Sort(index.Dates)
	return index, nil
}

func (s *Service) findStoreForVideo(ctx context.Context, scope access.Scope, storeID uuid.UUID) (retailstore.Store, error) {
	store, err := retailstore.FindStore(ctx, s.DB, scope, storeID)
	if err != nil {
		return retailstore.Store{}, err
	}
	return store, scope.RequireVideo()
}

func listClips(ctx context.Context, query *gorm.DB, store retailstore.Store) ([]Clip, error) {
	var clips []Clip
	err := query.WithContext(ctx).Joins("File").Order("clips.recorded_at DESC, clips.camera, clips.id").
		Find(&clips, "clips.store_id = ?", store.ID).Error
	if err != nil {
		return nil, fmt.Errorf("list clips: %w", err)
	}
	return clips, nil
}
