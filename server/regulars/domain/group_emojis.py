"""The emoji of a group whose admins have not chosen one."""

from zlib import crc32

from emoji import emoji_list

from regulars.domain.emojis import normalize_emoji
from regulars.domain.search_text import normalize_search_text

# The first matching entry wins, so "table tennis" precedes "tennis" and "quiz" precedes "pub".
KEYWORDS_BY_EMOJI = {
    "🏈": "american football, flag football",
    "🏓": "table tennis, ping pong, pickleball",
    "⚽": "football, footy, footie, soccer, futsal, futbol, fussball, a side, kickabout, fc",
    "🏀": "basketball, hoops, netball",
    "🏐": "volleyball, volley",
    "🎾": "tennis, padel, squash",
    "🏸": "badminton",
    "🏉": "rugby",
    "🏏": "cricket",
    "⚾": "baseball, softball, rounders",
    "🏑": "hockey",
    "⛳": "golf, golfer",
    "🎳": "bowling",
    "🎯": "darts, archery",
    "🎱": "snooker, billiards",
    "🥊": "boxing, kickboxing",
    "🥋": "judo, karate, jitsu, taekwondo",
    "📚": "book, bookclub, reading group, reader",
    "♟️": "chess",
    "🃏": "poker, card, bridge club",
    "🐉": "dnd, d d, dungeon, rpg",
    "🧠": "quiz, trivia",
    "🏊": "swim, swimming, swimmer",
    "🚴": "cycling, cyclist, bike, ride, rider",
    "🏃": "run, running, runner, jog, jogging, parkrun",
    "🧗": "climb, climbing, climber, bouldering",
    "🥾": "hike, hiking, hiker, walk, walking, walker, rambler",
    "🚣": "rowing, kayak, kayaking, canoe",
    "🧘": "yoga, pilates, meditation",
    "💪": "gym, fitness, workout, bootcamp, crossfit",
    "💃": "dance, dancing, salsa, tango",
    "🎤": "choir, singing, singer, karaoke",
    "🎸": "band, jam, guitar",
    "🎻": "orchestra, quartet",
    "🎭": "theatre, theater, drama, improv",
    "🎬": "film, movie, cinema",
    "🎨": "art, painting, drawing, sketch",
    "🧶": "knit, knitting, crochet, craft",
    "🌱": "gardening, allotment",
    "🎮": "gaming, video game",
    "🎲": "game, boardgame, tabletop",
    "🍝": "dinner, supper, lunch, cooking",
    "🍷": "wine",
    "🍻": "pub, beer, drinks",
    "☕": "coffee, brunch, breakfast",
}
# None of these suggests an activity that the group might not do.
FALLBACK_EMOJIS = ["🌟", "🎈", "🌻", "🍀", "🚀", "🦊", "🐝", "🐙", "🦉", "🍋", "🌵", "🐳"]


def select_group_emoji(name: str) -> str:
    """Return the first emoji in `name`, or else that of a keyword, or else one by its hash."""
    for match in emoji_list(name):
        if emoji := normalize_emoji(match["emoji"]):
            return emoji
    words = f" {normalize_search_text(name)} "
    for emoji, keywords in KEYWORDS_BY_EMOJI.items():
        if any(f" {word} " in words or f" {word}s " in words for word in keywords.split(", ")):
            return emoji
    return FALLBACK_EMOJIS[crc32(name.encode()) % len(FALLBACK_EMOJIS)]
