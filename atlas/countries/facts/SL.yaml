english: English is official, and Krio is spoken everywhere.
weekend: [6, 7]
money:
  cards: Only a few top hotels take cards.
  cash: Carry leones, and ask whether a price is in old or new ones.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: An agreed taxi fare needs no tip.
  hotels: Give a porter about one US dollar a bag.
emergency: { police: "019", ambulance: "999", fire: "999", note: The health emergency line is 117. }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water, and avoid ice unless you know where it came from.
  vaccines: You need a yellow fever certificate to enter. Malaria occurs across the country, so take tablets.
  care: Care is very basic. Take insurance that covers a medical flight out.
  pharmacies: Fake medicines are common, so bring your own.
customs:
  greeting: Say kushe and shake hands.
  dining: Eat and pass food with your right hand.
  dress: Cover up away from the beach.
  shopHours: Many shops shut on Sundays.
  alcohol: Beer and palm wine are widely sold.
  manners:
    - Exporting diamonds needs a licence.
    - Sex between men is illegal.
safety:
  overview: Theft is common in Freetown.
  night: Stay off beaches after dark.
  tips:
    - The airport is across the estuary, so book a water taxi.
advisory:
  score: 2
  reason: The main concern is crime.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/sierra-leone", asOf: 2026-08 }
transport:
  taxis: Hire a driver through your hotel.
  driving: Traffic keeps to the right. Do not drive between towns after dark.
