from regulars.adapters.gif_search import Gif

GOAL_GIF = Gif("goal", "Goal", "https://gifs.example/goal.gif", 240, 180)
RAIN_GIF = Gif("rain", "Rain", "https://gifs.example/rain.gif", 200, 200)


class FakeGifSearch:
    def __init__(self):
        self.gifs = [GOAL_GIF, RAIN_GIF]

    def search_gifs(self, query, limit):
        return [gif for gif in self.gifs if query.strip().lower() in gif.title.lower()][:limit]

    def get_gif(self, gif_id):
        return next((gif for gif in self.gifs if gif.id == gif_id), None)
