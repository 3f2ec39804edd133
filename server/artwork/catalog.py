"""The bundled GIFs. Messages store a GIF's id, so an id is never renamed or removed."""

from collections.abc import Callable
from typing import NamedTuple

from artwork import activities, celebrations, faces, symbols
from artwork.canvas import GREEN, INK, LIME, PINK, WHITE, Canvas

SKY = "#A9D3F5"
LILAC = "#C9BCF2"
MINT = "#A5DFC2"
NAVY = "#27406B"
CAPTION_COLORS = {INK: WHITE, NAVY: WHITE, GREEN: WHITE}


class Animation(NamedTuple):
    id: str
    title: str
    draw_frame: Callable[[Canvas, float], None]
    background: str
    tags: str


ANIMATIONS = [
    Animation("im-in", "I’m in!", symbols.draw_check, LIME, "yes in coming ok count me"),
    Animation("im-out", "I’m out", symbols.draw_cross, PINK, "no out nope cannot miss"),
    Animation("its-on", "It’s on!", celebrations.draw_fireworks, INK, "confirmed yes fireworks"),
    Animation("sounds-good", "Sounds good", symbols.draw_thumb, MINT, "thumbs up ok yes like"),
    Animation("plus-one", "Bringing a friend", symbols.draw_plus_one, INK, "guest plus one agree"),
    Animation("whos-in", "Who’s in?", faces.draw_glance, LILAC, "eyes looking waiting anyone"),
    Animation("maybe", "Let me think", symbols.draw_speech_bubble, SKY, "maybe hmm typing"),
    Animation("reminder", "Don’t forget", symbols.draw_bell, NAVY, "reminder bell reply rsvp"),
    Animation("late", "Running late", symbols.draw_clock, SKY, "time clock hurry wait alarm"),
    Animation("on-my-way", "On my way", symbols.draw_car, MINT, "car drive lift coming omw"),
    Animation("here", "I’m here", symbols.draw_pin, SKY, "arrived where location map pin"),
    Animation("game-on", "Game on", activities.draw_football, GREEN, "football soccer ball match"),
    Animation("goal", "Goal!", activities.draw_football, NAVY, "football soccer score ball"),
    Animation("hoops", "Hoops time", activities.draw_basketball, LILAC, "basketball ball game"),
    Animation("rally", "Good rally", activities.draw_rally, PINK, "tennis padel squash racket"),
    Animation("lets-run", "Let’s run", activities.draw_runner, LIME, "running jog race fast go"),
    Animation("lets-ride", "Let’s ride", activities.draw_bicycle, SKY, "bike bicycle cycling"),
    Animation("strong", "Feeling strong", activities.draw_dumbbell, MINT, "gym workout training"),
    Animation("book", "One more chapter", activities.draw_book, LILAC, "book club read reading"),
    Animation("game-night", "Game night", activities.draw_die, GREEN, "dice board games luck"),
    Animation("music", "Turn it up", activities.draw_equalizer, INK, "music band choir dance"),
    Animation("pizza", "Pizza after?", activities.draw_pizza, NAVY, "food dinner hungry eat"),
    Animation("coffee", "Coffee first", activities.draw_coffee, MINT, "tea cafe morning drink"),
    Animation("cheers", "Cheers!", activities.draw_toast, NAVY, "beer pub drinks thanks"),
    Animation("sunny", "Perfect weather", symbols.draw_sun, NAVY, "sun sunny hot summer morning"),
    Animation("rain", "Rain or shine", symbols.draw_rain, LILAC, "weather wet raining cloud"),
    Animation("storm", "Rained off", symbols.draw_storm, NAVY, "weather thunder cancelled"),
    Animation("cold", "Wrap up warm", symbols.draw_snowflake, NAVY, "cold snow winter weather"),
    Animation("laugh", "Ha ha ha", faces.draw_laugh, MINT, "laugh lol funny haha joke"),
    Animation("sorry", "So sorry", faces.draw_tear, SKY, "sad cry tear miss apologies"),
    Animation("wow", "No way!", faces.draw_surprise, LILAC, "wow surprise shocked omg"),
    Animation("cool", "Too easy", faces.draw_sunglasses, GREEN, "cool sunglasses nice smug"),
    Animation("tired", "So tired", faces.draw_sleep, LILAC, "sleep sleepy night early zzz"),
    Animation("see-you", "See you there", faces.draw_wink, NAVY, "wink smile happy hello bye"),
    Animation("love", "Love it", celebrations.draw_heart, PINK, "heart like favourite"),
    Animation("thanks", "Thank you", celebrations.draw_heart, MINT, "thanks heart grateful"),
    Animation("champions", "Champions", celebrations.draw_trophy, NAVY, "win trophy cup won"),
    Animation("well-done", "Well done", celebrations.draw_medal, MINT, "medal congrats best"),
    Animation("star", "You’re a star", celebrations.draw_star, LILAC, "great legend thanks mvp"),
    Animation("on-fire", "On fire", celebrations.draw_flame, INK, "fire hot streak amazing"),
    Animation("party", "Woohoo!", celebrations.draw_confetti, INK, "party celebrate confetti yay"),
    Animation("welcome", "Welcome!", celebrations.draw_balloons, MINT, "hello hi new balloons"),
    Animation("birthday", "Happy birthday", celebrations.draw_cake, PINK, "cake candles party"),
]
