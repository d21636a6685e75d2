name: Ottawa
aka: [Ottawa-Gatineau]
depth: short
country: CA
region: north-america
timeZone: America/Toronto
at: [45.4235, -75.6950]
categories: [city]
tagline: National museums along a canal
expect: "Canada's capital is orderly, bilingual and very good for children, with a national museum for nearly every subject. Paths follow its rivers and canal, which becomes a skating rink in cold enough winters. The main parliament building is closed for years of repair, and evenings are quiet."
highlights: [Totem poles in the Grand Hall, The flight of locks below Parliament, The Group of Seven at the National Gallery]
bestMonths: [5, 6, 7, 8, 9, 10]
nights: [2, 3]
climate:
  highC: [-5, -3, 3, 11, 20, 24, 27, 26, 21, 13, 5, -2]
  lowC: [-14, -13, -7, 1, 8, 13, 16, 14, 10, 4, -2, -9]
  rainDays: [10, 8, 9, 9, 10, 10, 9, 9, 9, 10, 10, 11]
closingDays: Dec 25 off
transport: { mode: bus, kmh: 18, accessMinutes: 11, advice: "Most sights are within a half-hour walk of Parliament. OC Transpo buses and trains take contactless cards." }
areas:
  - { name: Downtown, at: [45.4200, -75.6990], stay: true, about: "Government blocks west of the canal." }
  - { name: ByWard, at: [45.4290, -75.6940], stay: true, about: "The market quarter and Sussex Drive." }
  - { name: Gatineau, at: [45.4300, -75.7095], about: "The Quebec bank." }
  - { name: Rockcliffe, at: [45.4520, -75.6650], about: "Embassies and an old airfield." }
hubs:
  - { name: Ottawa Airport, is: airport, code: YOW, at: [45.3225, -75.6672], by: taxi, minutes: 25, how: "The O-Train is cheaper but needs two changes." }
  - { name: Ottawa station, is: station, at: [45.4165, -75.6517], by: tram, minutes: 18, how: "Ride Line 1 from Tremblay to Rideau." }
dishes:
  - { name: a BeaverTail, for: snack, diets: [vegetarian], about: "Flat fried dough with cinnamon and lemon." }
  - { name: shawarma, for: meal, about: "The city's staple, with garlic potatoes and pink turnip." }
  - { name: butter tarts, for: snack, about: "Small pastry cups of runny brown sugar." }
sights:
  - { name: Parliament Hill, is: landmark, area: Downtown, at: [45.4240, -75.6990], fame: 5, minutes: 55, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", best: morning,
      why: "Copper roofs on a river bluff", about: "Free tours of the temporary Commons chamber can be booked online." }
  - { name: Canadian Museum of History, is: museum, area: Gatineau, at: [45.4297, -75.7090], fame: 5, minutes: 170, tags: [history, architecture], setting: indoor, price: 2, hours: "We-Su 09:00-17:00; Jun-Aug 09:00-17:00", kids: great,
      why: "Pacific house fronts in a glass hall", about: "Douglas Cardinal shaped the building like wind-worn rock." }
  - { name: National Gallery of Canada, is: gallery, area: ByWard, at: [45.4295, -75.6985], fame: 5, minutes: 140, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "The Jack Pine, past a giant spider", about: "A rescued convent chapel is rebuilt inside." }
  - { name: Rideau Canal locks, aka: [Ottawa Locks], is: landmark, area: Downtown, at: [45.4255, -75.6965], fame: 4, minutes: 40, tags: [history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Eight steps, still cranked by hand", about: "Boats climb them from late May to mid-October." }
  - { name: ByWard Market, is: market, area: ByWard, at: [45.4277, -75.6923], fame: 4, minutes: 55, tags: [food, shopping], setting: mixed, price: 0, hours: "09:30-17:00", best: morning,
      why: "Maple stalls and cheese shops", about: "The canal's engineer laid it out in the 1820s." }
  - { name: Canadian War Museum, is: museum, area: Downtown, at: [45.4171, -75.7169], fame: 4, minutes: 150, tags: [history], setting: indoor, price: 2, hours: "We-Su 09:00-17:00; Jun-Aug 09:00-17:00",
      why: "A trench and a hall of tanks", about: "Sunlight strikes one headstone at eleven on Remembrance Day." }
  - { name: Canadian Museum of Nature, is: museum, area: Downtown, at: [45.4127, -75.6887], fame: 4, minutes: 130, tags: [science], setting: indoor, price: 2, hours: "We-Su 10:00-16:00", kids: great,
      why: "A blue whale in a stone castle", about: "The Arctic gallery has slabs of real ice." }
  - { name: Notre-Dame Cathedral Basilica, is: church, area: ByWard, at: [45.4298, -75.6963], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Tu-Sa 10:00-16:00; Su 13:30-16:30",
      why: "Tin spires, pine painted as marble", about: "Dozens of carved saints crowd the choir." }
  - { name: Royal Canadian Mint, is: activity, area: ByWard, at: [45.4312, -75.6993], fame: 3, minutes: 55, tags: [science], setting: indoor, price: 1, hours: "We-Su 10:00-16:30", book: advised,
      why: "Try to lift a gold bar", about: "Tours look down on collectors' coins being struck." }
  - { name: Major's Hill Park, is: park, area: ByWard, at: [45.4275, -75.6972], fame: 3, minutes: 35, tags: [views, nature], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Parliament's library in silhouette", about: "Tulips fill the beds in May." }
  - { name: Canada Aviation and Space Museum, is: museum, area: Rockcliffe, at: [45.4578, -75.6430], fame: 3, minutes: 120, tags: [science, history], setting: indoor, price: 2, hours: "Th-Mo 10:00-16:00", kids: great,
      why: "Bush planes and a shuttle's arm", about: "The sawn-off nose of the cancelled Avro Arrow is here." }
  - { name: Elgin Street, is: nightlife, area: Downtown, at: [45.4170, -75.6895], fame: 2, minutes: 60, tags: [nightlife], setting: mixed, price: 0, hours: "17:00-24:00", best: evening, kids: dull,
      why: "Hockey on in every pub", about: "It runs south from the war memorial." }
eateries:
  - { name: Zak's Diner, area: ByWard, at: [45.4283, -75.6935], cuisine: [diner], price: 2, serves: [breakfast, lunch, dinner], hours: "08:00-22:00", kids: great,
      why: "Milkshakes and poutine in the market" }
  - { name: Play Food & Wine, area: ByWard, at: [45.4275, -75.6948], cuisine: [small-plates], price: 3, serves: [dinner], diets: [vegetarian], hours: "Tu-Sa 17:00-21:30",
      why: "Small plates at 1 York Street" }
  - { name: Shawarma Palace, area: ByWard, at: [45.4312, -75.6800], cuisine: [lebanese], price: 1, serves: [lunch, dinner], diets: [halal], hours: "11:00-23:00",
      why: "One platter feeds two" }
  - { name: The Manx, area: Downtown, at: [45.4150, -75.6882], cuisine: [pub], price: 2, serves: [dinner, drinks], diets: [vegetarian], hours: "16:00-23:00",
      why: "A poets' basement with a good kitchen" }
