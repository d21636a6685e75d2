in: CN
source: { name: National Immigration Administration of China, url: "https://en.nia.gov.cn", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 30
    note: This waiver is renewed for a limited time, so check that it covers your dates. Tibet needs a separate permit.
    passports: AT AU BE BG BR CH CY DE DK EE ES FI FR GR HR HU IE IT JP KR LU LV MT NL NO NZ PL PT RO SE SI SK
  - entry: visa-free
    days: 30
    note: Tibet needs a separate permit.
    passports: AE MY SG TH
  - entry: visa
    note: A stop of up to 240 hours on the way to a third country needs no visa at the main ports.
    passports: CZ LT MX US
  - entry: visa
    note: Apply through a Chinese visa centre.
    passports: IN ZA
  - entry: visa
    note: A temporary 30-day waiver was announced in February 2026, so check whether it covers your dates before you apply.
    passports: CA GB
