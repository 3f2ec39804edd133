"""The bundled GIFs. Messages store a GIF's id, so an id is never renamed or removed.

Their search tags are in regulars/data/gifs/tags.toml.
"""

from collections.abc import Callable
from typing import NamedTuple

from artwork import activities, celebrations, faces, gestures, moods, occasions, symbols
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


ANIMATIONS = [
    Animation("im-in", "I’m in!", symbols.draw_check, LIME),
    Animation("im-out", "I’m out", symbols.draw_cross, PINK),
    Animation("its-on", "It’s on!", celebrations.draw_fireworks, INK),
    Animation("sounds-good", "Sounds good", symbols.draw_thumb, MINT),
    Animation("plus-one", "Bringing a friend", symbols.draw_plus_one, INK),
    Animation("whos-in", "Who’s in?", faces.draw_glance, LILAC),
    Animation("maybe", "Let me think", symbols.draw_speech_bubble, SKY),
    Animation("reminder", "Don’t forget", symbols.draw_bell, NAVY),
    Animation("late", "Running late", symbols.draw_clock, SKY),
    Animation("on-my-way", "On my way", symbols.draw_car, MINT),
    Animation("here", "I’m here", symbols.draw_pin, SKY),
    Animation("game-on", "Game on", activities.draw_football, GREEN),
    Animation("goal", "Goal!", activities.draw_football, NAVY),
    Animation("hoops", "Hoops time", activities.draw_basketball, LILAC),
    Animation("rally", "Good rally", activities.draw_rally, PINK),
    Animation("lets-run", "Let’s run", activities.draw_runner, LIME),
    Animation("lets-ride", "Let’s ride", activities.draw_bicycle, SKY),
    Animation("strong", "Feeling strong", activities.draw_dumbbell, MINT),
    Animation("book", "One more chapter", activities.draw_book, LILAC),
    Animation("game-night", "Game night", activities.draw_die, GREEN),
    Animation("music", "Turn it up", activities.draw_equalizer, INK),
    Animation("pizza", "Pizza after?", activities.draw_pizza, NAVY),
    Animation("coffee", "Coffee first", activities.draw_coffee, MINT),
    Animation("cheers", "Cheers!", activities.draw_toast, NAVY),
    Animation("sunny", "Perfect weather", symbols.draw_sun, NAVY),
    Animation("rain", "Rain or shine", symbols.draw_rain, LILAC),
    Animation("storm", "Rained off", symbols.draw_storm, NAVY),
    Animation("cold", "Wrap up warm", symbols.draw_snowflake, NAVY),
    Animation("laugh", "Ha ha ha", faces.draw_laugh, MINT),
    Animation("sorry", "So sorry", faces.draw_tear, SKY),
    Animation("wow", "No way!", faces.draw_surprise, LILAC),
    Animation("cool", "Too easy", faces.draw_sunglasses, GREEN),
    Animation("tired", "So tired", faces.draw_sleep, LILAC),
    Animation("see-you", "See you there", faces.draw_wink, NAVY),
    Animation("love", "Love it", celebrations.draw_heart, PINK),
    Animation("thanks", "Thank you", celebrations.draw_heart, MINT),
    Animation("champions", "Champions", celebrations.draw_trophy, NAVY),
    Animation("well-done", "Well done", celebrations.draw_medal, MINT),
    Animation("star", "You’re a star", celebrations.draw_star, LILAC),
    Animation("on-fire", "On fire", celebrations.draw_flame, INK),
    Animation("party", "Woohoo!", celebrations.draw_confetti, INK),
    Animation("welcome", "Welcome!", celebrations.draw_balloons, MINT),
    Animation("birthday", "Happy birthday", celebrations.draw_cake, PINK),
    Animation("hello", "Hey!", gestures.draw_wave, LILAC),
    Animation("bye", "Bye for now", gestures.draw_wave, NAVY),
    Animation("clap", "Bravo!", gestures.draw_clap, NAVY),
    Animation("high-five", "High five", gestures.draw_high_five, GREEN),
    Animation("thumbs-down", "Not a fan", gestures.draw_thumb_down, LILAC),
    Animation("please", "Pretty please", gestures.draw_folded_hands, NAVY),
    Animation("shrug", "No idea", gestures.draw_shrug, SKY),
    Animation("facepalm", "Oops", gestures.draw_facepalm, MINT),
    Animation("hug", "Big hug", gestures.draw_hug, LILAC),
    Animation("salute", "Will do", gestures.draw_salute, GREEN),
    Animation("dance", "Happy dance", gestures.draw_dancer, PINK),
    Animation("happy", "So happy", moods.draw_smile, SKY),
    Animation("excited", "Can’t wait", moods.draw_star_eyes, NAVY),
    Animation("angry", "Grrr", moods.draw_anger, LILAC),
    Animation("crying", "So sad", moods.draw_sobbing, NAVY),
    Animation("confused", "Huh?", moods.draw_confusion, MINT),
    Animation("eye-roll", "Seriously?", moods.draw_eye_roll, LILAC),
    Animation("nervous", "Yikes", moods.draw_grimace, PINK),
    Animation("phew", "Phew", moods.draw_relief, MINT),
    Animation("no-worries", "No worries", moods.draw_calm, GREEN),
    Animation("ill", "Feeling ill", moods.draw_fever, SKY),
    Animation("yuck", "Yuck", moods.draw_disgust, NAVY),
    Animation("kidding", "Just kidding", moods.draw_tongue, SKY),
    Animation("yum", "Yum", moods.draw_lip_lick, GREEN),
    Animation("kiss", "Mwah", moods.draw_kiss, LILAC),
    Animation("nope", "Nope", moods.draw_head_shake, NAVY),
    Animation("too-hot", "Too hot", moods.draw_melting, SKY),
    Animation("congratulations", "Congratulations", occasions.draw_popper, NAVY),
    Animation("good-morning", "Good morning", occasions.draw_sunrise, SKY),
    Animation("good-night", "Good night", occasions.draw_moon, NAVY),
    Animation("good-luck", "Good luck", occasions.draw_clover, LIME),
    Animation("get-well", "Get well soon", occasions.draw_flowers, PINK),
    Animation("gutted", "Gutted", occasions.draw_broken_heart, LILAC),
    Animation("miss-you", "Miss you", celebrations.draw_heart, SKY),
    Animation("called-off", "Called off", occasions.draw_crossed_date, PINK),
    Animation("waiting", "Still waiting", occasions.draw_hourglass, LILAC),
    Animation("lets-go", "Let’s go!", occasions.draw_rocket, NAVY),
    Animation("spot-on", "Spot on", occasions.draw_target, MINT),
    Animation("money", "Time to pay up", occasions.draw_coins, GREEN),
    Animation("ouch", "Ouch", occasions.draw_bandage, SKY),
    Animation("help", "Help!", occasions.draw_life_ring, SKY),
    Animation("idea", "Great idea", occasions.draw_bulb, INK),
    Animation("holiday", "Holiday time", occasions.draw_palm_tree, SKY),
    Animation("weekend", "Happy weekend", gestures.draw_dancer, MINT),
    Animation("christmas", "Merry Christmas", occasions.draw_christmas_tree, NAVY),
    Animation("new-year", "Happy New Year", celebrations.draw_fireworks, NAVY),
    Animation("cat", "Meow", occasions.draw_cat, LILAC),
    Animation("dog", "Woof", occasions.draw_dog, GREEN),
    Animation("popcorn", "Popcorn time", occasions.draw_popcorn, NAVY),
    Animation("photo", "Say cheese", occasions.draw_camera, PINK),
    Animation("swim", "Let’s swim", activities.draw_swimmer, NAVY),
    Animation("hike", "Let’s walk", activities.draw_mountains, SKY),
    Animation("sing", "Sing it", activities.draw_microphone, LILAC),
    Animation("volleyball", "Nice spike", activities.draw_volleyball, NAVY),
    Animation("rugby", "Rugby time", activities.draw_rugby_ball, GREEN),
    Animation("golf", "Tee time", activities.draw_putt, SKY),
    Animation("work", "Busy working", occasions.draw_laptop, LILAC),
    Animation("shh", "Shh", gestures.draw_shush, NAVY),
    Animation("keep-going", "You got this", symbols.draw_thumb, NAVY),
    Animation("have-fun", "Have fun", celebrations.draw_balloons, LILAC),
]
