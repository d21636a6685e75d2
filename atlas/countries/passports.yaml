# Named sets of passports, for use in entry/.
eu: AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK
efta: CH IS LI NO
gulf: AE BH KW OM QA SA
