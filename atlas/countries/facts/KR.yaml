language: korean
english: Signs are in English, but many people are shy of speaking it.
weekend: [6, 7]
money:
  cards: Cards work almost everywhere, though some kiosks and sites refuse foreign ones.
  cash: Keep cash for street food and topping up a T-money card. Look for cash machines marked Global.
  taxes: Many shops refund VAT at the till if you show your passport.
tipping:
  restaurants: There is no tipping in restaurants.
  taxis: Taxi drivers do not expect a tip.
  hotels: Hotel staff do not expect tips.
emergency: { police: "112", ambulance: "119", fire: "119", note: "The travel helpline, 1330, interprets in English." }
health:
  isTapWaterSafe: true
  water: Tap water is safe to drink. Restaurants serve filtered water free.
  vaccines: No vaccinations are required. The hepatitis A vaccine is usually advised.
  care: Hospitals are excellent, and large ones have international clinics.
  pharmacies: A pharmacy is a yakguk, and convenience stores sell basic painkillers.
  medicines: ADHD medicines and opioids need a permit before you fly. CBD is illegal.
customs:
  greeting: Bow slightly, and give and take things with both hands.
  dining: Side dishes are refilled free. Let the eldest start, and pay at the door.
  dress: Take off your shoes in homes, temple halls and floor-seated restaurants.
  shopHours: Shops open daily until about 10 pm. Palaces close on Monday or Tuesday.
  alcohol: The drinking age is 19. Pour for others rather than yourself.
  manners:
    - Leave the priority seats on the subway empty.
    - Photographing people without consent can be a crime.
safety:
  overview: South Korea has very little street crime.
  night: Cities are busy and safe late.
  tips:
    - Use Naver Map or KakaoMap, since Google's directions are poor.
    - Watch for delivery scooters on pavements.
advisory:
  score: 1
  source: { name: Government of Canada, url: "https://travel.gc.ca/destinations/south-korea", asOf: 2026-08 }
transport:
  taxis: Taxis are metered and cheap, and Kakao T and Uber call them.
  driving: Traffic keeps to the right. Carry an International Driving Permit with your licence.
  trains: KTX trains sell out at Lunar New Year and Chuseok.
  bags: Most subway stations have lockers.
