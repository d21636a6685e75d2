in: MY
source: { name: Immigration Department of Malaysia, url: "https://www.imi.gov.my", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Fill in the free Malaysia Digital Arrival Card in the three days before you land.
    passports: eu AU BR CA CH GB JP KR NO NZ US ZA
  - entry: visa-free
    days: 30
    note: Fill in the free Malaysia Digital Arrival Card in the three days before you land.
    passports: CN MX
  - entry: visa-free
    days: 30
    note: This waiver is temporary, so check that it covers your dates. Fill in the online arrival form before you fly.
    passports: IN
  - entry: visa-free
    days: 30
    passports: SG
