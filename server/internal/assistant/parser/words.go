package parser

// fillerWords never restrict which records a question is about. A word that could do so must not be listed here.
const fillerWords = `
	a an the this that there here it its i me my mine myself we us our you your what how am is are was were be been being do
	does did doing have has had having get got gotten getting can could would might go going gone went come came coming take
	took taken taking give gave given giving put putting keep kept bring brought see saw seen look looking looked tell told say
	said know think want wanted like let use used using try trying ask asked asking wonder wondering curious guess remember help
	figure calculate compute of to in on at for from with about into onto off out up down over under across around through
	during within via as toward towards along back away and or but so if then also too just only even yet already again ever now
	currently current presently all any some every anything something everything nothing thing stuff one single both else much
	many lot altogether overall combined together whole entire entirely full fully grand lifetime cumulative running actually
	actual really exactly roughly approximately basically honestly literally seriously officially technically totally completely
	finally anyway ballpark rough approximate estimate exact real very pretty quite maybe probably possibly please thanks thank
	hey hi hello yo ok okay alright well um umm uh uhh er hmm oh ah ugh yeah yes yep sorry wait quick right sure heck hell damn
	darn dang freaking lol buddy man guy folk assistant inkroute siri question answer business notary mobile account book record
	recorded log logged logging track tracked entered listed saved system app report summary summarize recap overview stand
	standing sitting sit hanging stuck lying stacked piled knock wrap handle perform conduct manage managed run ran land end
	ended start started starting begin set spot moment point time mr mrs ms miss dr family couple accountant cpa bookkeeper wise
	side way car vehicle related associated regarding concerning marked showing shown showed presented present provide provided
	hire hired assigned feed throw offer belong cover covered included item form mode accumulated accrued clock clocked supposed
	able good great nice deep scoop damage situation picture snapshot lowdown skinny verdict shape size stat statistic data
	result different distinct unique separate individual various particular specific certain kinda sorta kindly simply merely
	supposedly apparently obviously definitely effectively essentially eventually successfully personally physically
	collectively historically previously originally initially properly live living reside stay staying hang float lay laying
	pile stack rack bang crank churn squeeze fit accomplish achieve pick picked grab grabbed snag snagged nab bag bagged catch
	caught turn turned wind wound pulled pull pulling happy glad sad tired worried afraid poor dear stupid crazy silly bit hard
	feel felt seem seemed appear suppose believe recall hope hoping wish care mind bother hear heard read mention mentioned
	confirm verify display view review glance peek fetch walk speak talk talking chat door mailbox wallet pocket plate wheel
	butt alone itself themselves ourselves yourself own whatever whichever whoever wherever somewhere anywhere everywhere
	anymore anytime always sometime sometimes though although because cause cuz while whether nah nope yup gosh geez omg wow
	oops hm mm huh eh dude ma mam sir hun honey okey kay k cool thankyou appreciate asap respect basis purpose case sake matter
	fact position rest standpoint perspective meant involved attached tied linked assign offered throwing threw toss steer refer
	referred exist existing brief hand road add added original initial checking carry carrying aggregate fulfill fulfilled
	attend agreed behalf indicate operating incurred incur windshield convert converted bruh bro period accrue contribute
	contributed comma haha lmao tho ya yall cmon geeze jeez yikes whew phew alrighty anyhow anyways fyi tbh idk precisely
	combine amounted reflect represent measured based according regard re arranged culprit grabbing documented reported captured
	inform disclose determine blanking dying approx outright thus hereby therefore truly genuinely frankly darned stinking
	whopping measly eyeball shout holler spit crunch tallied administered administer slipped chunk portion property
`

// frequentWords win a tie between corrections, so that "mils" is "miles" and not "mails".
const frequentWords = `mile business does time slow paid open month week year last next make made owe owed late which what much many
	their them been have this from file work cash cost past`

// abbreviations maps a short or variant form, without its apostrophe, to the words that it stands for.
//
//nolint:misspell // Some keys are misspellings.
var abbreviations = map[string]string{
	"jan": "january", "feb": "february", "mar": "march", "apr": "april", "jun": "june", "jul": "july", "aug": "august",
	"sep": "september", "sept": "september", "oct": "october", "nov": "november", "dec": "december",
	"mon": "monday", "tue": "tuesday", "tues": "tuesday", "wed": "wednesday", "weds": "wednesday", "thu": "thursday",
	"thur": "thursday", "thurs": "thursday", "fri": "friday", "sat": "saturday", "sun": "sunday",
	"wk": "week", "wks": "week", "mo": "month", "mos": "month", "mth": "month", "qtr": "quarter", "yr": "year", "yrs": "year",
	"ytd": "year to date", "mtd": "month to date", "qtd": "quarter to date", "wtd": "week to date", "wknd": "weekend",
	"tmrw": "tomorrow", "tmr": "tomorrow", "tmw": "tomorrow", "tmrow": "tomorrow", "2day": "today", "yday": "yesterday",
	"tonight": "today evening", "tonite": "today evening", "thru": "through", "til": "until", "till": "until", "thirtieth": "30th",
	"preceding": "previous", "prev": "previous", "lst": "last", "nxt": "next",

	"appt": "appointment", "appts": "appointment", "apt": "appointment", "apts": "appointment", "sched": "schedule",
	"inv": "invoice", "invs": "invoice", "pmt": "payment", "pmts": "payment", "pymt": "payment", "pymts": "payment", "pd": "paid",
	"avg": "average", "amt": "amount", "bal": "balance", "tot": "total", "ttl": "total", "exp": "expense", "rev": "revenue",
	"mi": "mile", "doc": "document", "docs": "document", "pkg": "package", "pkgs": "package", "addr": "address", "addy": "address",
	"num": "number", "#": "number", "co": "company", "cos": "company", "biz": "business", "ar": "receivable", "vs": "versus", "&": "and",

	// Misspellings and dictation errors that are too short or too far off to correct by edit distance.
	"payed": "paid", "earnt": "earned", "overdo": "overdue", "ode": "owed", "oweing": "owing",
	"weak": "week", "mouth": "month", "maid": "made",
	"singing": "signing", "singings": "signing", "reefy": "refi", "reefies": "refi", "refies": "refi", "spended": "spent",
	"unpayed": "unpaid", "teh": "the", "hte": "the",

	"im": "i am", "ive": "i have", "ill": "i will", "weve": "we have", "theyve": "they have", "theyre": "they are",
	"whatd": "what did", "whatve": "what have", "howd": "how did", "whod": "who did", "whered": "where did", "whend": "when did",
	"havent": "have not", "hasnt": "has not", "hadnt": "had not", "didnt": "did not", "dont": "do not", "doesnt": "does not",
	"isnt": "is not", "arent": "are not", "wasnt": "was not", "werent": "were not", "aint": "is not", "wont": "will not",
	"cant":    "can not",
	"shoulda": "should have", "shouldve": "should have", "gonna": "going to", "gotta": "got to", "gota": "got to",
	"wanna": "want to", "gimme": "give me", "lemme": "let me",
	"u": "you", "ur": "your", "pls": "please", "plz": "please", "thx": "thanks", "rn": "now", "atm": "now", "w": "with",
	"hw": "how", "wat": "what", "wats": "what", "wut": "what", "wuts": "what", "abt": "about", "bout": "about", "btw": "by the way",
}
