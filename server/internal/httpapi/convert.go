package httpapi

// convertSlice applies convert to each item. The result is never nil, so it encodes as [].
func convertSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
