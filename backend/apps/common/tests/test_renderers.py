import json

from apps.common.renderers import CamelCaseRenderer


def test_nested_keys_become_camel_case_and_values_stay():
    data = {"stop_choices": [{"cart_fee": None, "fee18": 1, "lunch_note": "snake_case text"}]}

    assert json.loads(CamelCaseRenderer().render(data)) == {
        "stopChoices": [{"cartFee": None, "fee18": 1, "lunchNote": "snake_case text"}]
    }
