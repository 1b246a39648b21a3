package httpapi

import (
	"context"

	"github.com/samber/lo"

	"floorsight/server/internal/event"
)

func (h *Handlers) ListEvents(ctx context.Context, _ ListEventsRequestObject) (ListEventsResponseObject, error) {
	events, err := h.Events.ListEvents(ctx, getScope(ctx))
	if err != nil {
		return nil, err
	}
	return ListEvents200JSONResponse{Items: convertSlice(events, h.encodeEvent)}, nil
}

func (h *Handlers) GetEvent(ctx context.Context, request GetEventRequestObject) (GetEventResponseObject, error) {
	found, err := h.Events.GetEvent(ctx, getScope(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetEvent200JSONResponse(h.encodeEvent(found)), nil
}

func (h *Handlers) CreateEvent(ctx context.Context, request CreateEventRequestObject) (CreateEventResponseObject, error) {
	eventID := newEntityID(ctx, request.Params.IdempotencyKey)
	created, err := h.Events.CreateEvent(ctx, getScope(ctx), eventID, decodeEventInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return CreateEvent201JSONResponse(h.encodeEvent(created)), nil
}

func (h *Handlers) UpdateEvent(ctx context.Context, request UpdateEventRequestObject) (UpdateEventResponseObject, error) {
	updated, err := h.Events.UpdateEvent(ctx, getScope(ctx), request.ID, decodeEventInput(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateEvent200JSONResponse(h.encodeEvent(updated)), nil
}

func (h *Handlers) DeleteEvent(ctx context.Context, request DeleteEventRequestObject) (DeleteEventResponseObject, error) {
	return DeleteEvent204Response{}, h.Events.DeleteEvent(ctx, getScope(ctx), request.ID)
}

func decodeEventInput(input EventInput) event.Input {
	return event.Input{
		Name:     input.Name,
		Type:     string(input.Type),
		StartsAt: input.Start,
		EndsAt:   input.End,
		TimeZone: lo.FromPtr(input.TimeZone),
		StoreIDs: input.StoreIds,
	}
}

func (h *Handlers) encodeEvent(source event.Event) Event {
	return Event{
		ID:       source.ID,
		OrgID:    source.OrgID,
		Name:     source.Name,
		Type:     EventType(source.Type),
		Start:    source.StartsAt.UTC(),
		End:      source.EndsAt.UTC(),
		TimeZone: source.TimeZone.String(),
		StoreIds: source.StoreIDs,
		Status:   EventStatus(source.GetStatus(h.Events.Now())),
		CanEdit:  !source.HasHiddenStores,
	}
}
