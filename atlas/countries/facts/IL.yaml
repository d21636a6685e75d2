language: hebrew
english: English is widely spoken, and most signs include it.
weekend: [5, 6]
money:
  cards: Cards work almost everywhere.
  cash: Keep some shekels for markets and tips.
  taxes: Tourists pay no VAT on hotels, so keep your entry slip.
tipping:
  restaurants: Leave 12 to 15% in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Give a porter about 10 shekels.
emergency: { police: "100", ambulance: "101", fire: "102" }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink.
  vaccines: No vaccinations are required. Check your measles and polio cover.
  care: Care is excellent and costly. Check that your insurance holds during conflict.
  pharmacies: Super-Pharm is the main chain, and few branches open on Saturdays.
customs:
  greeting: Say shalom. Religious people may not shake hands with the other sex.
  dining: Kosher restaurants serve meat or dairy, never both.
  dress: Cover shoulders and knees at holy places and in religious districts.
  shopHours: Most shops and transport stop from Friday afternoon until Saturday night.
  alcohol: The drinking age is 18. Shops stop selling at 11 pm.
  manners:
    - Do not drive or take photographs in ultra-Orthodox districts on the Sabbath.
    - Expect bag checks and long questioning at the airport.
safety:
  overview: Street crime is low, but rocket fire and attacks can come without warning.
  night: Tel Aviv is busy late. Avoid the empty lanes of Jerusalem's Old City after dark.
  tips:
    - Install the Home Front Command app, and know your nearest shelter.
    - Keep away from Gaza and the Lebanese and Syrian borders.
advisory:
  score: 3
  reason: The main concerns are armed conflict and terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/travelling/advisories", asOf: 2026-08 }
transport:
  taxis: Use Gett, or insist on the meter.
  driving: Traffic keeps to the right. Hire car insurance usually excludes Palestinian areas.
  trains: A fast train links Tel Aviv, the airport and Jerusalem, except on the Sabbath.
