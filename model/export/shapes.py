"""Which mouth shape each phone shows."""

import torch
from torch import Tensor

from corpus.phones import PHONES

# In the order of the app's `VISEMES` after `rest`. Each shape lists the phones that plainly show
# it, then those that have no shape of their own and look best with this one.
SHAPES = {
    "ah": ("aa ae ah a", "aw ay eh"),
    "ee": ("ih iy i", "e ey y s z t k g ng hh"),
    "oh": ("ao ow o", "oy er"),
    "oo": ("uh uw u", "w r sh ch jh"),
    "mbp": ("m b p", ""),
    "fv": ("f v", ""),
    "l": ("l", "n d dh th"),
}
BORROWED_WEIGHT = 0.08
# A rare or brief shape needs less evidence, or the common vowels would crowd it out.
EAGERNESS = {"ah": 1.5, "ee": 0.8, "oh": 1.4, "oo": 3.6, "mbp": 3.0, "fv": 4.5, "l": 3.2}
LIVE_EAGERNESS = {"ah": 1.1, "ee": 1.0, "oh": 1.2, "oo": 1.3, "mbp": 1.6, "fv": 2.2, "l": 2.0}


def shape_weights(eagerness: dict[str, float]) -> Tensor:
    """[phone, shape]: turns the chance of each phone into a score for each shape."""
    weights = torch.zeros(len(PHONES), len(SHAPES))
    for column, (shape, (own, borrowed)) in enumerate(SHAPES.items()):
        for phones, weight in ((own, 1.0), (borrowed, BORROWED_WEIGHT)):
            for phone in phones.split():
                weights[PHONES.index(phone), column] = weight * eagerness[shape]
    return weights
