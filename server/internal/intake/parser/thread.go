package parser

import (
	"net/mail"
	"regexp"
	"slices"
	"strings"
	"time"
)

// message is one email of a thread, one attachment, or the texts under one timestamp of a chat.
type message struct {
	// age is 0 for the newest message.
	age         int
	sender      string
	isFromOwner bool
	// isReply is true when there is an older message.
	isReply                 bool
	sentAt                  time.Time
	subject                 string
	lines                   []string
	hasUnsetTime, keepsTime bool
	passages                []*passage
	// senderLine is the name of the sender, which can be a company or a signer.
	senderLine *passage
}

var (
	quotePrefixPattern = regexp.MustCompile(`^(?: ?>)+ ?`)
	separatorPattern   = regexp.MustCompile(`(?i)^[- ]*(?:begin )?(?:forwarded|original) message[-: ]*$`)
	attributionPattern = regexp.MustCompile(`(?i)^\s*On (.*\d.*?)\s*wrote:\s*$`)
	headerPattern      = regexp.MustCompile(`(?i)^\s*(from|sent|date|to|cc|bcc|reply-to|subject|importance|attachments):\s*(.*)$`)
	// transcriptPattern matches "[time] sender: text" and "sender (time): text".
	transcriptPattern = regexp.MustCompile(`^([\pL .]{0,30})[\[(]([^\])]*\d:\d\d[^\])]*)[\])] ?([^:]{0,40}):(.*)$`)
	// logLinePattern matches "time sender: text".
	logLinePattern = regexp.MustCompile(`^((?:[\d/]+,? )?\d\d?:\d\d ?[AP]M)[ -]+([\pL .]{2,30}|\+?\d{10,11}): (.*)$`)
	// chatHeaderPattern matches "sender, time".
	chatHeaderPattern = regexp.MustCompile(`^([^\d:]{3,60}), \d\d?:\d[1-46-9] ?[AP]M\s*$`)
	minutesPattern    = regexp.MustCompile(`:\d\d`)
	ownerAliases      = newPhraseSet(`me, you`)
)

// threadSplitter collects messages from the newest to the oldest.
type threadSplitter struct {
	referenceTime time.Time
	messages      []*message
	current       *message
}

// splitThread returns the messages of text, newest first. Quoted mail goes back in time and a chat goes forward.
func splitThread(text string, referenceTime time.Time, owner Owner) []*message {
	splitter := threadSplitter{referenceTime: referenceTime, current: &message{sentAt: referenceTime}}
	for part := range strings.SplitSeq(text, "\f") {
		splitter.startOlderMessage()
		splitter.consumePart(strings.Split(part, "\n"))
	}
	messages := slices.DeleteFunc(splitter.messages, func(m *message) bool { return len(m.lines) == 0 && m.subject == "" })
	for age, message := range messages {
		message.age, message.isReply = age, age < len(messages)-1
		message.isFromOwner = isSamePerson(message.getSenderName(), owner.Name) || ownerAliases.matchesAll(message.getSenderName())
		words := splitWords(strings.Join(message.lines, "\n"))
		message.hasUnsetTime, message.keepsTime = unsetTimePhrases.occursInWords(words), sameTimePhrases.occursInWords(words)
		message.passages = splitPassages(message)
		message.senderLine = newPassage(label{text: "sender"}, message.getSenderName())
		message.senderLine.message = message
	}
	return messages
}

// consumePart handles the lines of the text or of one attachment. Each new depth of quotation is an older message.
func (s *threadSplitter) consumePart(lines []string) {
	depths := make([]int, len(lines))
	for index, line := range lines {
		prefix := quotePrefixPattern.FindString(line)
		lines[index], depths[index] = line[len(prefix):], strings.Count(prefix, ">")
	}
	maxDepth := 0
	for index := 0; index < len(lines); index += s.consumeLines(lines[index:]) {
		// A single line that starts with ">" is a bullet or an icon.
		if depths[index] > maxDepth && index+1 < len(lines) && depths[index+1] >= depths[index] {
			maxDepth = depths[index]
			if len(s.current.lines) > 0 {
				s.startOlderMessage()
			}
		}
	}
}

// consumeLines handles the start of lines, and returns how many of them it used.
func (s *threadSplitter) consumeLines(lines []string) int {
	if separatorPattern.MatchString(lines[0]) {
		s.startOlderMessage()
		return 1
	}
	if lineCount := s.consumeAttribution(lines); lineCount > 0 {
		return lineCount
	}
	if lineCount := s.consumeHeaders(lines); lineCount > 0 {
		return lineCount
	}
	if !s.consumeChatTimestamp(lines[0]) && (len(s.current.lines) > 0 || !isWordless(lines[0])) {
		s.current.lines = append(s.current.lines, lines[0])
	}
	return 1
}

// consumeAttribution reads "On <date>, <sender> wrote:", which a mail program can wrap onto a second line.
func (s *threadSplitter) consumeAttribution(lines []string) int {
	for lineCount := 1; lineCount <= min(2, len(lines)); lineCount++ {
		if match := attributionPattern.FindStringSubmatch(strings.Join(lines[:lineCount], " ")); match != nil {
			s.startOlderMessage()
			s.setSentTime(match[1])
			masked := newPassage(label{}, match[1]).masked
			s.current.sender = strings.Trim(masked[strings.LastIndexByte(masked, maskCharacter)+1:], ", <>") + " <" + emailPattern.FindString(match[1]) + ">"
			return lineCount
		}
	}
	return 0
}

func (s *threadSplitter) consumeHeaders(lines []string) int {
	headers := map[string]string{}
	lineCount := 0
	for _, line := range lines {
		match := headerPattern.FindStringSubmatch(line)
		if match == nil {
			break
		}
		name := strings.Replace(strings.ToLower(match[1]), "sent", "date", 1)
		if _, isRepeated := headers[name]; isRepeated {
			break
		}
		headers[name] = match[2]
		lineCount++
	}
	if headers["subject"] == "" && (headers["from"] == "" || headers["to"] == "" && headers["date"] == "") {
		return 0
	}
	s.startOlderMessage()
	s.current.sender, s.current.subject = headers["from"], headers["subject"]
	if date := headers["date"]; date != "" && !s.setSentTime(date) {
		s.current.lines = []string{"Date: " + date}
	}
	return lineCount
}

// consumeChatTimestamp starts a newer message at a transcript line, or at a line that is only a past day and time.
func (s *threadSplitter) consumeChatTimestamp(line string) bool {
	if !minutesPattern.MatchString(line) {
		return false
	}
	if match := transcriptPattern.FindStringSubmatch(line); match != nil && !labelVocabulary.matchesAll(match[1]) {
		s.startNewerMessage()
		s.setSentTime(match[2])
		s.current.sender, s.current.lines = strings.TrimSpace(match[1]+match[3]), []string{strings.TrimSpace(match[4])}
		return true
	}
	if match := logLinePattern.FindStringSubmatch(line); match != nil && !labelVocabulary.matchesAll(match[2]) {
		s.startNewerMessage()
		s.setSentTime(match[1])
		s.current.sender, s.current.lines = match[2], []string{match[3]}
		return true
	}
	if match := chatHeaderPattern.FindStringSubmatch(line); match != nil && !appointmentCues.occursIn(match[1]) && isCapitalized(match[1]) &&
		!isCommonWord(strings.Fields(match[1])[0]) && !isSentenceLike(match[1]) && len(newPassage(label{}, match[1]).dateTimes) == 0 {
		s.startNewerMessage()
		s.current.sender = match[1]
		return true
	}
	const maxTimestampWordCount = 10
	if len(strings.Fields(line)) > maxTimestampWordCount {
		return false
	}
	timestamp := newPassage(label{}, line)
	if len(timestamp.dateTimes) != 1 || timestamp.dateTimes[0].day == nil || timestamp.dateTimes[0].timeOfDay == nil || s.current.endsWithLabel() {
		return false
	}
	dateTime := timestamp.dateTimes[0]
	before := timestamp.getTextBefore(dateTime.span)
	isOpening := !slices.ContainsFunc(s.current.lines, isSentenceLike)
	isAlone := isWordless(timestamp.getTextAfter(dateTime.span)) && (isWordless(before) || isOpening && isProperName(before))
	// A weekday could as well be the appointment, which starts on a quarter hour.
	isPast := dateTime.day.kind != weekdayReference || dateTime.timeOfDay.minute%15 != 0
	sentAt := dateTime.resolvePast(s.referenceTime)
	if !isAlone || !isPast || sentAt.After(s.referenceTime) {
		return false
	}
	s.startNewerMessage()
	s.current.sender, s.current.sentAt = strings.TrimSpace(before), sentAt
	return true
}

// setSentTime reports whether text is a date that a message can have been sent on.
func (s *threadSplitter) setSentTime(text string) bool {
	sentAt, err := mail.ParseDate(text)
	if err != nil {
		dateTimes := newPassage(label{}, text).dateTimes
		if len(dateTimes) == 0 || dateTimes[0].day == nil {
			return false
		}
		sentAt = dateTimes[0].resolvePast(s.referenceTime)
	}
	const maxZoneDifference = 6 * time.Hour
	if sentAt.After(s.referenceTime.Add(maxZoneDifference)) {
		return false
	}
	s.current.sentAt = sentAt.In(s.referenceTime.Location())
	return true
}

func (s *threadSplitter) startOlderMessage() {
	s.current = &message{sentAt: s.current.sentAt}
	s.messages = append(s.messages, s.current)
}

func (s *threadSplitter) startNewerMessage() {
	index := slices.Index(s.messages, s.current)
	s.current = &message{sentAt: s.current.sentAt}
	s.messages = slices.Insert(s.messages, index, s.current)
}

func (m *message) getSenderName() string {
	name, _, _ := strings.Cut(m.sender, "<")
	return strings.TrimSpace(name)
}

func (m *message) endsWithLabel() bool {
	for _, line := range slices.Backward(m.lines) {
		if !isWordless(line) {
			return labelVocabulary.matchesAll(line)
		}
	}
	return false
}
