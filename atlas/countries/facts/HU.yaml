language: hungarian
english: English is common in Budapest and limited elsewhere.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere. Choose to pay in forints.
  cash: Keep some forints for markets and toilets, and use bank cash machines.
tipping:
  restaurants: Many Budapest restaurants add 10 to 15% for service. Leave 10% if they do not.
  taxis: Add about 10% to a taxi fare.
  hotels: Give a porter about 500 forints a bag.
emergency: { police: "107", ambulance: "104", fire: "105", note: 112 also works. }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Consider the tick-borne encephalitis vaccine for forest walks from spring to autumn.
  care: State care accepts a European or UK health card (EHIC or GHIC). Everyone else pays, so take travel insurance.
  pharmacies: A pharmacy is a gyógyszertár or patika.
customs:
  greeting: Shake hands and say jó napot.
  dining: Saying thank you as you hand over money means keep the change.
  dress: Bring swimwear and flip-flops to the baths, and a cap for lap pools.
  shopHours: Shopping centres open daily. Many museums close on Mondays.
  alcohol: The drinking age is 18.
  manners:
    - Validate your ticket before you ride, and keep it until you are out.
    - Some people still do not clink beer glasses.
safety:
  overview: Hungary is safe, with pickpockets and inflated bills the usual troubles.
  night: Central Budapest is busy and safe late.
  tips:
    - Do not go to a bar suggested by a friendly stranger.
    - Drug laws are strict, even for small amounts.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/hungary", asOf: 2026-08 }
transport:
  taxis: Book a yellow taxi with Bolt or Főtaxi rather than hailing one.
  driving: Traffic keeps to the right. Motorways need an e-vignette, and the alcohol limit is zero.
  trains: MÁV runs the trains. Budapest has three main stations, so check which is yours.
