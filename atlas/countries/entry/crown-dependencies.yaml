in: JE GG IM
source: { name: GOV.UK, url: "https://www.gov.uk/check-uk-visa", asOf: 2026-02 }
rules:
  - entry: eta
    days: 180
    note: Most routes pass through the UK, so get a UK ETA. Check the island's own rules for a direct arrival.
    passports: AT AU BE BG BR CA CH CY CZ DE DK EE ES FI FR GR HR HU IT JP KR LT LU LV MT MX NL NO NZ PL PT RO SE SG SI SK US
  - entry: visa-free
    note: Carry photo identification for the ferry or flight.
    passports: GB IE
  - entry: visa
    note: A UK visitor visa is accepted.
    passports: CN IN ZA
