english: English is spoken everywhere.
weekend: [6, 7]
money:
  cards: Cards work widely, and some resorts take no cash.
  cash: US dollars are accepted at par. Take cash to the Out Islands.
  taxes: VAT and resort fees add a lot to listed prices.
tipping:
  restaurants: A 15% gratuity is usually on the bill.
  taxis: Add about 15% to a taxi fare.
  hotels: Give a porter one or two US dollars a bag.
emergency: { police: "919", ambulance: "919", fire: "919", note: 911 also works. }
health:
  isTapWaterSafe: false
  water: Tap water is treated in Nassau, but most people drink bottled.
  vaccines: The hepatitis A vaccine is usually advised. You need a yellow fever certificate if you come from a country where it occurs.
  care: Hospitals are in Nassau and Freeport, and are costly. Take insurance that covers a medical flight out.
  pharmacies: Pharmacies are few on the Out Islands.
customs:
  greeting: Say good morning before asking anything.
  dining: A fish fry is the place for conch, and service is unhurried.
  dress: Cover swimwear in town.
  shopHours: Many shops shut on Sundays.
  alcohol: The drinking age is 18.
  manners:
    - A stray bullet in your luggage can mean prison.
safety:
  overview: Resorts and the Out Islands are calm, but parts of Nassau have violent crime.
  night: Avoid Nassau's Over-the-Hill area and empty beaches at night.
  tips:
    - Avoid jet ski touts, who are poorly regulated.
    - Hurricane season runs from June to November.
advisory:
  score: 2
  reason: The main concerns are crime in Nassau and Freeport.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/bahamas", asOf: 2026-08 }
transport:
  taxis: There is no Uber, and fares are set by zone, so confirm first.
  driving: Traffic keeps to the left. Many cars have the wheel on the left too.
