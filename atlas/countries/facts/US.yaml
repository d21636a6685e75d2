english: English is spoken everywhere, and Spanish widely.
weekend: [6, 7]
money:
  cards: Cards and phones work nearly everywhere, and hotels and car hire firms expect a credit card for the deposit.
  cash: Keep some $1 and $5 notes for tips. Most cash machines charge a few dollars.
  taxes: Prices are shown without sales tax, which adds up to about 10% at the till and as a rule cannot be reclaimed. Hotels add their own taxes.
tipping:
  restaurants: Tip 18 to 22% wherever you are served at a table, since it is most of a waiter's pay, and $1 or $2 a drink at a bar. At a counter it is optional.
  taxis: Add 15 to 20% to a taxi fare.
  hotels: Give a porter about $2 a bag, and leave $3 to $5 a night for housekeeping.
emergency: { police: "911", ambulance: "911", fire: "911" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink almost everywhere, and restaurants serve it free.
  vaccines: No vaccinations are required of tourists. Just have your routine ones up to date, measles above all.
  care: Care is very expensive, so take insurance with high medical cover. For small things, an urgent care clinic costs far less than an emergency room.
  pharmacies: CVS and Walgreens are the big pharmacy chains, and some branches never close. They cannot fill a foreign prescription.
customs:
  greeting: People are informal and use first names at once. "How are you?" is a greeting, and "Good, thanks" is the answer.
  dining: Wait to be seated. An entrée is a main course, portions are large, and it is normal to take leftovers away.
  dress: Casual clothes go almost anywhere, though a few smart restaurants and clubs have a dress code.
  shopHours: Shops open every day and often late. Most close on Thanksgiving and Christmas Day.
  alcohol: The drinking age is 21, and bars ask for proof at any age. Drinking in the street is illegal in most places.
  smoking: Most states ban smoking indoors, and many cities in parks too.
  manners:
    - Keep to the right on pavements and escalators, and step aside before you stop.
    - Politics and religion are risky subjects with strangers.
safety:
  overview: The places that visitors go in the United States are mostly safe, though crime varies sharply between neighbourhoods. Theft from pockets and parked cars is the likeliest trouble.
  night: Keep to busy, lit streets at night, choose a train carriage with people in it, and take a taxi through areas that you do not know.
  tips:
    - Ignore people who sell tickets, press a gift on you or offer a ride inside an airport, which are all common scams.
    - If the police stop you, stay calm and keep your hands in view.
    - Take storm, flood and wildfire alerts on your phone seriously.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/united-states", asOf: 2026-08 }
transport:
  taxis: Uber and Lyft work nearly everywhere. Metered taxis can be hailed in only a few big cities, such as New York and Chicago.
  driving: Traffic keeps to the right and signs are in miles. Outside a few big cities you will want a car, and drivers under 25 pay more to hire one.
  trains: Amtrak is quick between Boston, New York and Washington, and slow almost everywhere else.
  bags: Stations seldom have lockers, and most museums turn away suitcases.
