in: SG
source: { name: Immigration and Checkpoints Authority, url: "https://www.ica.gov.sg", asOf: 2026-02 }
rules:
  - entry: visa-free
    days: 90
    note: Submit the free SG Arrival Card in the three days before you land.
    passports: eu CH KR NO NZ
  - entry: visa-free
    days: 30
    note: Submit the free SG Arrival Card in the three days before you land.
    passports: BR CA CN JP MX ZA
  - entry: visa-free
    note: Submit the free SG Arrival Card in the three days before you land. Your emailed pass gives the length of stay.
    passports: AU GB US
  - entry: visa
    note: Apply through an authorised visa agent or a local contact.
    passports: IN
