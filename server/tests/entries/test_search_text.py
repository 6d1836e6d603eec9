from hypothesis import given, seed, settings
from hypothesis import strategies as st

from gatecue.entries.search_text import build_query_patterns, build_search_text
from gatecue.geocoding.vocabulary import STREET_TYPES_BY_VARIANT

WORDS = st.sampled_from(sorted(STREET_TYPES_BY_VARIANT)) | st.text(
    st.characters(codec="utf-8", categories=["L", "N"]), max_size=8
)


@seed(1)
@settings(database=None, deadline=None)
@given(st.lists(WORDS, max_size=6).map(" ".join))
def test_street_matches_itself_by_whole_words(street):
    search_text = build_search_text(street)

    clauses = build_query_patterns(street).whole_word_clauses

    assert [pattern for (pattern,) in clauses if pattern.strip("%") not in search_text] == []
