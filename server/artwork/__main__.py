import json
from pathlib import Path

from PIL import Image, ImageDraw

from artwork.canvas import INK, SUPERSAMPLING, Canvas
from artwork.catalog import ANIMATIONS, CAPTION_COLORS, Animation

OUTPUT_DIRECTORY = Path(__file__).parents[1] / "regulars" / "data" / "gifs"
WIDTH, HEIGHT = 320, 240
FRAME_COUNT = 24
FRAME_DURATION_MS = 50
PALETTE_SIZE = 48


def render_frame(animation: Animation, phase: float) -> Image.Image:
    image = Image.new("RGB", (WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING), animation.background)
    canvas = Canvas(ImageDraw.Draw(image), origin=(0, 0)).transform(WIDTH / 2, 96)
    animation.draw_frame(canvas, phase)
    caption_color = CAPTION_COLORS.get(animation.background, INK)
    canvas.transform(y=104).draw_text(animation.title, 30, caption_color)
    return image.reduce(SUPERSAMPLING)


def write_gif(animation: Animation) -> None:
    frames = [render_frame(animation, index / FRAME_COUNT) for index in range(FRAME_COUNT)]
    # One palette for all frames keeps still areas identical, so they are stored once.
    stacked_frames = Image.new("RGB", (WIDTH, HEIGHT * FRAME_COUNT))
    for index, frame in enumerate(frames):
        stacked_frames.paste(frame, (0, HEIGHT * index))
    palette = stacked_frames.quantize(PALETTE_SIZE, Image.Quantize.FASTOCTREE)
    first, *others = [frame.quantize(palette=palette, dither=Image.Dither.NONE) for frame in frames]
    first.save(
        OUTPUT_DIRECTORY / f"{animation.id}.gif",
        save_all=True,
        append_images=others,
        duration=FRAME_DURATION_MS,
        loop=0,
    )


def write_catalog() -> None:
    entries = [
        {
            "id": animation.id,
            "title": animation.title,
            "width": WIDTH,
            "height": HEIGHT,
        }
        for animation in ANIMATIONS
    ]
    (OUTPUT_DIRECTORY / "catalog.json").write_text(json.dumps(entries, indent=2) + "\n")


OUTPUT_DIRECTORY.mkdir(parents=True, exist_ok=True)
for catalog_entry in ANIMATIONS:
    write_gif(catalog_entry)
write_catalog()
