english: Some English is spoken in Ulaanbaatar, and almost none on the steppe.
weekend: [6, 7]
money:
  cards: Cards work throughout Ulaanbaatar.
  cash: Take all the tögrög that you will need into the countryside.
tipping:
  restaurants: Tipping is optional, and 5 to 10% is generous in a restaurant.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel tips are optional, but tour guides and drivers expect about US$10 a day.
emergency: { police: "102", ambulance: "103", fire: "101" }
health:
  isTapWaterSafe: false
  water: Drink bottled or purified water.
  vaccines: No vaccinations are required. Consider hepatitis A and rabies vaccines. Do not handle marmots, which carry plague.
  care: Care is very limited outside the capital. Take insurance that covers a medical flight out.
  pharmacies: Rural pharmacies have little. Bring all the medicine that you will need.
  medicines: Some sedatives and strong painkillers are controlled, so carry a prescription.
customs:
  greeting: Say sain baina uu, and take things with your right hand or both.
  dining: Taste whatever a host offers. Meals are mostly meat and dairy.
  dress: Bring warm layers even in summer.
  shopHours: City shops open daily, but much closes for Naadam and Lunar New Year.
  alcohol: Shops stop selling alcohol on set days each month.
  manners:
    - Do not step on a ger's threshold or lean on its posts.
    - Shake hands with anyone whose foot you touch.
safety:
  overview: The countryside is safe but remote, and pickpockets work Ulaanbaatar's markets.
  night: Avoid drunks, and take a taxi after dark.
  tips:
    - Call out before approaching a ger, because of the dogs.
    - Winter brings extreme cold and heavy smog.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/mongolia", asOf: 2026-08 }
transport:
  taxis: Use the UBCab app rather than flagging down private cars.
  driving: Traffic keeps to the right. Most routes are dirt tracks, so hire a driver.
  trains: The Trans-Mongolian line crosses from Russia to China.
