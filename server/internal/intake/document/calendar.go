package document

import (
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	ics "github.com/arran4/golang-ical"

	"inkroute.app/server/api"
	"inkroute.app/server/internal/apperror"
)

// readCalendar returns the first event of an iCalendar invitation as labelled lines.
func readCalendar(content io.Reader) (string, error) {
	calendar, err := ics.ParseCalendar(io.LimitReader(content, maxTextFileBytes))
	if err != nil || len(calendar.Events()) == 0 {
		return "", errors.Join(apperror.New(api.ErrorCodeFileCorrupt, "the invitation has no event that can be parsed"), err)
	}
	event := calendar.Events()[0]
	getText := func(name ics.ComponentProperty) string {
		if property := event.GetProperty(name); property != nil {
			return property.Value
		}
		return ""
	}
	return fmt.Sprintf("%s\n\nStart: %s\nLocation: %s\n\n%s", getText(ics.ComponentPropertySummary), formatEventStart(event),
		getText(ics.ComponentPropertyLocation), getText(ics.ComponentPropertyDescription)), nil
}

// formatEventStart writes a time in an IANA zone as UTC, and any other as it is stated, with Outlook's name for the zone.
func formatEventStart(event *ics.VEvent) string {
	const layout = "January 2, 2006 3:04 PM "
	property := event.GetProperty(ics.ComponentPropertyDtStart)
	if property == nil {
		return ""
	}
	if day, err := time.Parse("20060102", property.Value); err == nil {
		return day.Format("January 2, 2006")
	}
	// The library gives a time without a zone the zone of this host.
	if start, err := event.GetStartAt(); err == nil && start.Location() != time.Local {
		return start.UTC().Format(layout) + "UTC"
	}
	if start, err := time.Parse("20060102T150405", property.Value); err == nil {
		return start.Format(layout) + strings.Join(property.ICalParameters["TZID"], "")
	}
	return ""
}
