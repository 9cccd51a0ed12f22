import pytest

from afterlisten.services.catalog.descriptions import convert_description

CASES = {
    "line_break": ("One<br>Two<br/><br/><br/>Three", "One\nTwo\n\nThree"),
    "source_line_break": ("<p>One\n  two</p>", "One two"),
    "plain_text": ("One\nTwo\n\n1 < 2 &amp; Q&A", "One\nTwo\n\n1 < 2 & Q&A"),
    "plain_text_url": ("https://a.test/?a=1&region=2", "https://a.test/?a=1&region=2"),
    "inline_tags_only": ("<b>One</b>\nTwo", "One\nTwo"),
    "list": ("Topics<ul><li>One</li><li><p>Two</p></li></ul>", "Topics\n\n• One\n• Two"),
    "table": ("<table><tr><td>1:00</td><td>Intro</td></tr></table>", "1:00 Intro"),
    "labelled_link": ('See<a href="https://a.test"> notes</a>.', "See notes (https://a.test)."),
    "url_as_label": ('<a href="https://www.a.test/b/">a.test/b</a>', "https://www.a.test/b/"),
    "non_web_link": ('<a href="javascript:run()">Notes</a>', "Notes"),
    "hidden_content": ("<style>p {}</style><!-- note --><p>One</p><script>run()</script>", "One"),
    "double_escaped": ("&lt;p&gt;One&lt;/p&gt;&lt;p&gt;Two&lt;/p&gt;", "One\n\nTwo"),
    "double_escaped_with_footer": (
        "&lt;p&gt;Q&amp;amp;A&lt;/p&gt;<p>Learn more</p>",
        "Q&A\n\nLearn more",
    ),
    "prose_about_html": ("<p>The &lt;div&gt; element</p>", "The <div> element"),
    "comparison": ("Why p<q matters", "Why p<q matters"),
    "comparisons_in_markup": ("<p>If p<q and r>s</p>", "If p<q and r>s"),
    "bracketed_addresses": (
        "Write to <hello@a.test> or see <https://a.test/notes>.",
        "Write to <hello@a.test> or see <https://a.test/notes>.",
    ),
    "bracketed_address_in_markup": ("<p>Write to <hello@a.test></p>", "Write to <hello@a.test>"),
    "cdata": ("<![CDATA[Hello world]]>", "Hello world"),
    "cdata_with_markup": ("<![CDATA[<p>One</p><p>Two</p>]]>", "One\n\nTwo"),
    "chapters_with_footer": ("0:00 One\n5:00 Two<p>Footer</p>", "0:00 One\n5:00 Two\n\nFooter"),
    "chapters_with_break_tag": ("0:00 One\n5:00 Two<br />\nEnd", "0:00 One\n5:00 Two\nEnd"),
    "unclosed_tags": ("<p>One<p><b>Two", "One\n\nTwo"),
    "truncated_tag": ('<p>One</p><a href="https://a.te', "One"),
    "truncated_tag_with_ellipsis": ("<p>One</p><p...", "One"),
    "empty_markup": ("<p>&nbsp;</p>", None),
}


@pytest.mark.parametrize(("description", "expected"), CASES.values(), ids=CASES)
def test_description_becomes_plain_text(description, expected):
    assert convert_description(description) == expected


@pytest.mark.parametrize(
    "description",
    ["<![invalid[ ]]>", f"&#{'9' * 5000};", "<b>" * 2000, '<?xml version="1.0"?><a></a>'],
    ids=["declaration", "character_reference", "deep_nesting", "xml"],
)
def test_malformed_markup_is_not_shown(description):
    assert "<" not in (convert_description(description) or "")
