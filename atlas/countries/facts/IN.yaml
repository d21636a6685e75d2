language: hindi
english: English is widely used in cities. In the south it is often more welcome than Hindi.
weekend: [6, 7]
money:
  cards: Cards work in hotels and larger shops, but small ones take only cash or UPI, which is hard for visitors to set up.
  cash: Carry rupees in small notes, since change is scarce.
  taxes: Foreigners pay a higher price at most monuments.
tipping:
  restaurants: Leave about 10% in restaurants unless service is on the bill.
  taxis: Round a fare up, and give a driver 300 to 500 rupees for a full day.
  hotels: Give a porter 50 to 100 rupees.
emergency: { police: "112", ambulance: "112", fire: "112", note: 108 also calls an ambulance in most states. }
health:
  isTapWaterSafe: false
  water: Drink sealed bottled or filtered water, and avoid ice and raw salads at stalls.
  vaccines: Hepatitis A and typhoid vaccines are usually advised. Dengue and rabies are widespread, and malaria occurs in some regions. You need a yellow fever certificate if you come from a country where it occurs.
  care: Private hospitals in big cities are very good. Expect to pay first and claim on your insurance.
  pharmacies: Chemists are everywhere, and chains such as Apollo are reliable.
customs:
  greeting: Say namaste with your palms together.
  dining: Eat and pass food with your right hand. A green dot marks vegetarian food.
  dress: Cover shoulders and knees. Remove shoes at temples, and cover your head at Sikh ones.
  shopHours: Shops open from about 10 am to 9 pm. The Taj Mahal closes on Fridays.
  alcohol: The age runs from 18 to 25 by state, and Gujarat and Bihar are dry.
  smoking: Vapes are banned.
  manners:
    - Satellite phones and satellite messengers are illegal, and visitors are arrested for them.
    - Avoid kissing in public.
safety:
  overview: Scams, traffic and stomach upsets are the usual troubles. Avoid Kashmir, Manipur and the Pakistani border.
  night: Women should not walk or ride alone late at night.
  tips:
    - Ignore anyone who says that your hotel or train is cancelled.
    - Northern smog is severe from November to January.
advisory:
  score: 2
  reason: The main concern is the threat of terrorism.
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/india", asOf: 2026-08 }
transport:
  taxis: Use Uber or Ola, or a prepaid booth at airports.
  driving: Traffic keeps to the left. Hire a car with a driver.
  trains: Trains sell out weeks ahead, so book an air-conditioned class early.
