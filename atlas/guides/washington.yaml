name: Washington
aka: [Washington DC, "Washington, D.C.", DC, District of Columbia]
depth: full
country: US
region: north-america
timeZone: America/New_York
at: [38.9000, -77.0300]
categories: [city]
tagline: Marble memorials and free museums
expect: >-
  Washington is a low, green capital whose memorials and Smithsonian museums cost nothing, with brick neighbourhoods beyond for the evening.
  The Mall is three kilometres long and short of both shade and food. Several favourites need free timed passes, and bags are screened everywhere.
  July and August are swampy, and a federal shutdown closes most of the museums.
highlights: [The Lincoln Memorial after dark, The Wright Flyer and Apollo 11, Cherry blossom round the Tidal Basin, The Great Hall of the Library of Congress]
bestMonths: [3, 4, 5, 9, 10, 11]
nights: [3, 5]
climate:
  highC: [7, 9, 14, 20, 25, 30, 32, 31, 27, 21, 15, 9]
  lowC: [-1, 0, 4, 9, 14, 20, 22, 22, 18, 11, 5, 1]
  rainDays: [8, 7, 9, 8, 9, 8, 8, 7, 7, 6, 7, 8]
closingDays: Dec 25 off
transport:
  mode: metro
  kmh: 24
  accessMinutes: 15
  advice: >-
    The Metro is clean and takes contactless bank cards. It misses Georgetown and the western memorials, so use a bus, a taxi or Capital Bikeshare for those.
    Stand on the right of the escalators, and do not bring a car.
  links: [[Georgetown, Downtown, bus, 28], [Georgetown, National Mall, bus, 35], [Georgetown, The memorials, taxi, 15], [Georgetown, Dupont Circle, bus, 20], [Georgetown, Woodley Park, bus, 25], [Georgetown, Capitol Hill, taxi, 25]]
areas:
  - { name: Downtown, aka: [Penn Quarter], at: [38.8985, -77.0270], stay: true, about: "Hotels and offices east of the White House, a short walk from the museums." }
  - { name: National Mall, at: [38.8895, -77.0250], about: "The lawn lined with Smithsonian buildings." }
  - { name: The memorials, aka: [West Potomac Park], at: [38.8875, -77.0440], about: "Parkland and water between the obelisk and the river." }
  - { name: Capitol Hill, at: [38.8885, -77.0030], stay: true, about: "Congress, with streets of row houses behind." }
  - { name: Georgetown, at: [38.9065, -77.0630], stay: true, about: "A tobacco port older than the capital." }
  - { name: Dupont Circle, at: [38.9100, -77.0440], stay: true, about: "Embassies, bookshops and small hotels." }
  - { name: U Street, aka: [Shaw], at: [38.9160, -77.0290], about: "The old Black Broadway, still the place for music." }
  - { name: Woodley Park, at: [38.9290, -77.0600], about: "Leafy uptown above Rock Creek." }
  - { name: The Wharf, at: [38.8795, -77.0255], about: "A rebuilt waterfront south of the Mall." }
  - { name: Arlington, at: [38.8850, -77.0670], about: "The Virginia bank of the Potomac." }
hubs:
  - { name: Reagan National Airport, is: airport, code: DCA, at: [38.8534, -77.0435], by: metro, minutes: 25, how: "The Blue and Yellow lines stop opposite Terminal 2." }
  - { name: Dulles Airport, is: airport, code: IAD, at: [38.9531, -77.4477], by: metro, minutes: 70, how: "The Silver Line runs direct to Metro Center." }
  - { name: Union Station, is: station, at: [38.8973, -77.0063], by: metro, minutes: 15, how: "Take the Red Line three stops to Metro Center." }
dishes:
  - { name: a half-smoke, for: meal, about: "A coarse, spicy smoked sausage under chilli and onions." }
  - { name: Ethiopian injera platters, for: meal, diets: [vegetarian], about: "Spiced lentils and greens on sour flatbread, eaten by hand." }
  - { name: crab cakes, for: meal, about: "Chesapeake blue crab with as little filler as possible." }
  - { name: wings with mumbo sauce, for: snack, about: "Takeaway chicken in the city's sweet red glaze." }
  - { name: a gin rickey, for: drink, about: "Gin, lime and soda with no sugar, made for the local summer." }
sights:
  - { name: Lincoln Memorial, is: landmark, area: The memorials, at: [38.8893, -77.0502], fame: 5, minutes: 40, tags: [history, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The seated giant and the long pool", about: "A stone on the steps marks where Martin Luther King spoke in 1963." }
  - { name: United States Capitol, aka: [US Capitol], is: landmark, area: Capitol Hill, at: [38.8899, -77.0075], fame: 5, minutes: 100, tags: [history, architecture], setting: indoor, price: 0, hours: "Mo-Sa 08:30-16:30; Jan 1 off", book: advised,
      why: "Stand beneath the great iron dome", about: "Free tours cover the Rotunda, crypt and Statuary Hall.", tip: "No food or drink is allowed through security." }
  - { name: National Air and Space Museum, is: museum, area: National Mall, at: [38.8882, -77.0199], fame: 5, minutes: 150, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:30", book: required, kids: great,
      why: "From Kitty Hawk to the Moon", about: "The Wrights' aeroplane and Armstrong's spacesuit are the originals." }
  - { name: White House, is: landmark, area: Downtown, at: [38.8988, -77.0365], fame: 5, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "The north front, through the railings", about: "Lafayette Square gives the nearest view when it is not fenced off.", tip: "Tours must be requested weeks ahead through a member of Congress." }
  - { name: African American History Museum, aka: [National Museum of African American History and Culture], is: museum, area: National Mall, at: [38.8911, -77.0326], fame: 4, minutes: 190, tags: [history, music], setting: indoor, price: 0, hours: "10:00-17:30; Mo 12:00-17:30", book: required,
      why: "From slave ships up into the light", about: "The story climbs from deep underground to floors on music and sport." }
  - { name: National Gallery of Art, is: gallery, area: National Mall, at: [38.8913, -77.0200], fame: 4, minutes: 160, tags: [art], setting: indoor, price: 0, hours: "10:00-17:00; Jan 1 off",
      why: "Vermeers and America's only Leonardo", about: "A tunnel of lights joins the old masters to I. M. Pei's modern wing." }
  - { name: National Museum of Natural History, is: museum, area: National Mall, at: [38.8913, -77.0261], fame: 4, minutes: 140, tags: [science, animals], setting: indoor, price: 0, hours: "10:00-17:30", kids: great,
      why: "The Hope Diamond and a feeding T. rex", about: "Halls of oceans, fossils and human origins surround a stuffed elephant." }
  - { name: Library of Congress, aka: [Thomas Jefferson Building], is: landmark, area: Capitol Hill, at: [38.8887, -77.0047], fame: 4, minutes: 65, tags: [architecture, history], setting: indoor, price: 0, hours: "Tu-Sa 10:00-17:00; Jan 1 off", book: required,
      why: "The most ornate room in the city", about: "Mosaic vaults lead to a Gutenberg Bible and a view into the reading room." }
  - { name: Vietnam Veterans Memorial, is: landmark, area: The memorials, at: [38.8911, -77.0477], fame: 4, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "58,000 names in black granite", about: "Maya Lin designed the sunken wall as a student." }
  - { name: Washington Monument, is: viewpoint, area: National Mall, at: [38.8895, -77.0353], fame: 4, minutes: 55, tags: [views, history], setting: mixed, price: 1, hours: "09:00-17:00; Jul 4 off", book: required,
      why: "The city's plan from inside the obelisk", about: "A lift rises 152 metres to eight small windows.", tip: "Tickets appear on recreation.gov thirty days ahead and again the day before." }
  - { name: Jefferson Memorial and Tidal Basin, aka: [Jefferson Memorial], is: landmark, area: The memorials, at: [38.8814, -77.0365], fame: 4, minutes: 50, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "A white dome among the cherry trees", about: "Tokyo's gift of 1912 usually flowers in late March." }
  - { name: Arlington National Cemetery, is: landmark, area: Arlington, at: [38.8830, -77.0655], fame: 4, minutes: 130, tags: [history], setting: outdoor, price: 0, hours: "08:00-17:00", effort: moderate, everyDay: true,
      why: "Kennedy's flame and the Unknowns' guard", about: "White headstones cover the hills of Robert E. Lee's former estate; bring photo ID." }
  - { name: National Museum of American History, is: museum, area: National Mall, at: [38.8913, -77.0300], fame: 4, minutes: 120, tags: [history], setting: indoor, price: 0, hours: "10:00-17:30", kids: great,
      why: "The anthem's flag and the ruby slippers", about: "Lincoln's hat and Julia Child's kitchen are here as well." }
  - { name: National Archives, is: museum, area: National Mall, at: [38.8926, -77.0230], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 0, hours: "10:00-17:30", book: advised,
      why: "The Declaration and the Constitution", about: "The faded parchments lie in a dim rotunda." }
  - { name: Georgetown streets, is: quarter, area: Georgetown, at: [38.9052, -77.0628], fame: 4, minutes: 90, tags: [architecture, shopping], setting: outdoor, price: 0, hours: "24/7",
      why: "Federal houses, a canal and the river", about: "Leave the shops of M Street for the cobbles of O and P." }
  - { name: Holocaust Memorial Museum, aka: [United States Holocaust Memorial Museum], is: museum, area: National Mall, at: [38.8867, -77.0326], fame: 4, minutes: 140, tags: [history], setting: indoor, price: 0, hours: "10:00-17:30", book: required, kids: no,
      why: "The evidence, floor by floor", about: "The main exhibition is meant for ages eleven and over, and closes on Yom Kippur." }
  - { name: National Portrait Gallery, aka: [Smithsonian American Art Museum], is: gallery, area: Downtown, at: [38.8978, -77.0230], fame: 3, minutes: 110, tags: [art, history], setting: indoor, price: 0, hours: "11:30-19:00",
      why: "Every president, and open until seven", about: "It shares a glass-roofed courtyard with the American Art Museum." }
  - { name: Martin Luther King Jr. Memorial, is: landmark, area: The memorials, at: [38.8862, -77.0442], fame: 3, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A stone of hope, nine metres tall", about: "Quotations run along the wall behind the figure." }
  - { name: World War II Memorial, is: landmark, area: The memorials, at: [38.8894, -77.0405], fame: 3, minutes: 25, tags: [history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Lit fountains between two monuments", about: "Each of its 4,048 gold stars stands for a hundred dead." }
  - { name: Korean War Veterans Memorial, is: landmark, area: The memorials, at: [38.8878, -77.0478], fame: 3, minutes: 15, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "A steel patrol in wet ponchos", about: "Nineteen soldiers advance through low juniper." }
  - { name: Franklin Delano Roosevelt Memorial, is: landmark, area: The memorials, at: [38.8835, -77.0432], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 0, hours: "24/7",
      why: "Four open-air rooms with waterfalls", about: "Bronzes show a breadline, Eleanor and the president's dog." }
  - { name: International Spy Museum, is: museum, area: The Wharf, at: [38.8839, -77.0255], fame: 3, minutes: 140, tags: [history, science], setting: indoor, price: 3, hours: "10:00-18:00", kids: great, book: advised,
      why: "Lipstick pistols and a cover identity", about: "Visitors carry out a mission between cases of real gadgets." }
  - { name: National Zoo, aka: [Smithsonian's National Zoo], is: zoo, area: Woodley Park, at: [38.9298, -77.0545], fame: 3, minutes: 170, tags: [animals], setting: outdoor, price: 0, hours: "08:00-16:00; Mar 15-Sep 15 08:00-18:00", kids: great, book: required, effort: moderate, best: morning,
      why: "Giant pandas at no charge", about: "The main path runs downhill, so save some strength for the way back." }
  - { name: Washington National Cathedral, is: church, area: Woodley Park, at: [38.9306, -77.0708], fame: 3, minutes: 70, tags: [religion, architecture], setting: indoor, price: 2, hours: "Mo-Sa 10:00-16:00; Su 13:00-16:00",
      why: "Moon rock and a Darth Vader carving", about: "State funerals are held in this Gothic church, finished in 1990." }
  - { name: Supreme Court, is: landmark, area: Capitol Hill, at: [38.8906, -77.0044], fame: 3, minutes: 40, tags: [history, architecture], setting: indoor, price: 0, hours: "Mo-Fr 09:00-15:00", kids: dull,
      why: "The nine chairs and the red curtain", about: "Short talks are given in the courtroom when the justices are not sitting." }
  - { name: Ford's Theatre, is: museum, area: Downtown, at: [38.8967, -77.0257], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "09:00-16:30", book: advised,
      why: "The box where Lincoln was shot", about: "Booth's pistol is in the basement, and the house where the president died is opposite." }
  - { name: Hirshhorn Museum, is: gallery, area: National Mall, at: [38.8882, -77.0230], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 0, hours: "10:00-17:30; Mo 12:00-17:30",
      why: "Modern art in a concrete doughnut", about: "The circular galleries suit room-sized installations." }
  - { name: United States Botanic Garden, is: garden, area: Capitol Hill, at: [38.8881, -77.0129], fame: 3, minutes: 50, tags: [nature], setting: indoor, price: 0, hours: "10:00-17:00", kids: great,
      why: "A jungle walkway below the Capitol", about: "The conservatory has rooms of orchids, cacti and medicinal plants." }
  - { name: National Museum of the American Indian, is: museum, area: National Mall, at: [38.8883, -77.0166], fame: 3, minutes: 85, tags: [history, art], setting: indoor, price: 0, hours: "10:00-17:30",
      why: "Treaties made and broken", about: "Native nations present themselves inside a building shaped like wind-worn rock." }
  - { name: Phillips Collection, is: gallery, area: Dupont Circle, at: [38.9115, -77.0468], fame: 3, minutes: 80, tags: [art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00", kids: dull,
      why: "Renoir's boating party in a town house", about: "America's first modern art museum also has a tiny Rothko room." }
  - { name: Eastern Market, is: market, area: Capitol Hill, at: [38.8865, -76.9964], fame: 3, minutes: 45, tags: [food, local-life], setting: mixed, price: 0, hours: "Tu-Su 09:00-17:00", best: morning,
      why: "The Hill's brick food hall of 1873", about: "Craft and flea stalls surround it at weekends." }
  - { name: The Wharf and Fish Market, aka: [Maine Avenue Fish Market], is: quarter, area: The Wharf, at: [38.8805, -77.0270], fame: 3, minutes: 60, tags: [food, views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Crab barges and swings on a pier", about: "Seafood has been sold here since 1805, now beside a new promenade." }
  - { name: National Museum of Asian Art, aka: [Freer Gallery of Art], is: gallery, area: National Mall, at: [38.8880, -77.0274], fame: 2, minutes: 70, tags: [art], setting: indoor, price: 0, hours: "10:00-17:30", kids: dull,
      why: "Whistler's Peacock Room, and quiet", about: "Chinese bronzes and Persian silver continue underground." }
  - { name: Dumbarton Oaks Gardens, aka: [Dumbarton Oaks], is: garden, area: Georgetown, at: [38.9138, -77.0632], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 2, hours: "Tu-Su 14:00-17:00", book: required,
      why: "Terraces falling into a ravine", about: "Beatrix Farrand spent some thirty years on them." }
  - { name: Embassy Row, is: quarter, area: Dupont Circle, at: [38.9120, -77.0505], fame: 2, minutes: 50, tags: [architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Guess the flags on the mansions", about: "Massachusetts Avenue passes statues of Gandhi, Mandela and Churchill." }
  - { name: Blues Alley, is: nightlife, area: Georgetown, at: [38.9046, -77.0624], fame: 2, minutes: 90, tags: [music, nightlife], setting: indoor, price: 3, hours: "18:45-20:30,21:15-23:00", best: evening, book: advised, kids: dull,
      why: "Jazz in a carriage house since 1965", about: "There are two sets most nights, with a minimum spend." }
  - { name: U Street bars, is: nightlife, area: U Street, at: [38.9170, -77.0300], fame: 2, minutes: 80, tags: [nightlife, music, history], setting: mixed, price: 2, hours: "18:00-01:00", best: evening, kids: no,
      why: "Duke Ellington's home streets", about: "Murals and roof decks cluster around the Lincoln Theatre." }
  - { name: Theodore Roosevelt Island, is: nature, area: Arlington, at: [38.8965, -77.0665], fame: 2, minutes: 65, tags: [nature], setting: outdoor, price: 0, hours: "06:00-22:00", everyDay: true,
      why: "A swamp boardwalk in mid-river", about: "A footbridge from the Virginia side leads to herons and a hidden statue." }
eateries:
  - { name: Old Ebbitt Grill, area: Downtown, at: [38.8980, -77.0333], cuisine: [american], price: 3, serves: [breakfast, lunch, dinner], hours: "09:00-24:00", book: advised, why: "Oysters and lobbyists by the Treasury" }
  - { name: Ben's Chili Bowl, area: U Street, at: [38.9171, -77.0288], cuisine: [hot-dogs], price: 1, serves: [lunch, dinner], hours: "11:00-21:00", kids: great, why: "The half-smoke, since 1958" }
  - { name: Zaytinya, area: Downtown, at: [38.8990, -77.0237], cuisine: [mediterranean], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-22:00", book: advised, why: "José Andrés does mezze" }
  - { name: Jaleo, area: Downtown, at: [38.8959, -77.0221], cuisine: [spanish], price: 3, serves: [lunch, dinner], hours: "11:30-22:00", why: "The tapas bar that made his name" }
  - { name: Rasika, area: Downtown, at: [38.8950, -77.0213], cuisine: [indian], price: 3, serves: [dinner], diets: [vegetarian, vegan], hours: "17:00-21:30", book: required, kids: no, why: "Crisp spinach chaat and black cod" }
  - { name: Teaism Penn Quarter, area: Downtown, at: [38.8950, -77.0232], cuisine: [asian, cafe], price: 1, serves: [lunch, snack], diets: [vegetarian, vegan], hours: "11:00-19:00", why: "Bento boxes two blocks off the Mall" }
  - { name: Mitsitam Cafe, area: National Mall, at: [38.8882, -77.0169], cuisine: [native-american], price: 2, serves: [lunch], hours: "11:00-15:00", why: "Fry bread and bison in a museum" }
  - { name: Pavilion Café, area: National Mall, at: [38.8914, -77.0236], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-16:00", why: "Sandwiches in the sculpture garden" }
  - { name: Market Lunch, area: Capitol Hill, at: [38.8866, -76.9965], cuisine: [american], price: 1, serves: [breakfast, lunch], hours: "Tu-Su 09:00-14:30", why: "Blueberry buckwheats and crab cakes" }
  - { name: Tune Inn, area: Capitol Hill, at: [38.8864, -77.0012], cuisine: [american, pub], price: 1, serves: [lunch, dinner, drinks], hours: "10:00-24:00", why: "Burgers under mounted deer" }
  - { name: The Monocle, area: Capitol Hill, at: [38.8947, -77.0052], cuisine: [steak], price: 3, serves: [lunch, dinner], hours: "Mo-Fr 11:30-21:00; Aug off", kids: dull, why: "Where senators eat between votes" }
  - { name: Martin's Tavern, area: Georgetown, at: [38.9068, -77.0634], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:00-22:00", why: "Ask for the Kennedys' booth" }
  - { name: Baked & Wired, area: Georgetown, at: [38.9039, -77.0603], cuisine: [bakery], price: 1, serves: [breakfast, snack], diets: [vegetarian], hours: "08:00-16:00", kids: great, why: "Hefty cupcakes by the canal" }
  - { name: Le Diplomate, area: U Street, at: [38.9114, -77.0317], cuisine: [french], price: 3, serves: [lunch, dinner], hours: "12:00-15:00,17:00-23:00", book: advised, why: "A convincing Paris brasserie" }
  - { name: Chercher, area: U Street, at: [38.9083, -77.0242], cuisine: [ethiopian], price: 2, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-22:00", why: "Kitfo and a big vegetable platter" }
  - { name: Busboys and Poets, area: U Street, at: [38.9180, -77.0317], cuisine: [american], price: 2, serves: [breakfast, lunch, dinner], diets: [vegetarian, vegan], hours: "09:00-22:00", why: "A café with an activist bookshop" }
  - { name: Tabard Inn, area: Dupont Circle, at: [38.9075, -77.0400], cuisine: [american], price: 3, serves: [lunch, dinner], hours: "11:30-14:00,17:30-21:00", why: "A creaky lounge and a walled patio" }
  - { name: Hank's Oyster Bar, area: The Wharf, at: [38.8783, -77.0238], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "11:30-21:00", why: "Chesapeake shellfish on the quay" }
  - { name: 2 Amys, area: Woodley Park, at: [38.9337, -77.0731], cuisine: [pizza], price: 2, serves: [dinner], diets: [vegetarian], hours: "17:00-21:00", kids: great, why: "Neapolitan pizza near the cathedral" }
dayTrips:
  - { name: Mount Vernon and Alexandria, at: [38.7600, -77.0650], by: car, minutes: 40, around: car, how: "Drive the riverside parkway, or take the Yellow Line to Huntington and bus 101.", about: "George Washington's plantation and his home town.",
      sights: [
        { name: Mount Vernon, is: museum, at: [38.7110, -77.0875], fame: 4, minutes: 200, tags: [history], setting: mixed, price: 3, hours: "09:00-16:00; Apr-Oct 09:00-17:00", everyDay: true, book: advised, kids: great, why: "The first president's house and tomb", about: "The farm and quarters also tell of the 317 people enslaved here at his death." },
        { name: Old Town Alexandria, is: quarter, at: [38.8045, -77.0430], fame: 3, minutes: 90, tags: [history, shopping, art], setting: outdoor, price: 0, hours: "24/7", why: "Brick pavements down to the Potomac", about: "King Street ends at a torpedo factory full of artists' studios." } ],
      eateries: [ { name: Mount Vernon Inn, at: [38.7115, -77.0868], cuisine: [american], price: 2, serves: [lunch], hours: "11:00-15:30", why: "Peanut soup at the estate gate" } ] }
  - { name: Northern Virginia, at: [38.9500, -77.3500], by: car, minutes: 45, around: car, how: "Drive towards Dulles and come back along Georgetown Pike.", about: "The Smithsonian's biggest machines and the Potomac's wildest stretch.",
      sights: [
        { name: Udvar-Hazy Center, aka: [Steven F. Udvar-Hazy Center], is: museum, at: [38.9110, -77.4441], fame: 4, minutes: 180, tags: [science, history], setting: indoor, price: 0, hours: "10:00-17:30", kids: great, why: "Discovery, Concorde and a Blackbird", about: "Two hangars hold what will not fit on the Mall." },
        { name: Great Falls Park, is: nature, at: [38.9975, -77.2550], fame: 3, minutes: 85, tags: [nature, views], setting: outdoor, price: 2, hours: "07:00-17:00; Apr-Sep 07:00-19:30", why: "The river crashing into a gorge", about: "Three overlooks lie within ten minutes of the car park." } ] }
  - { name: Annapolis, at: [38.9784, -76.4900], by: car, minutes: 55, how: "Take US 50 east.", about: "Maryland's small colonial capital on Chesapeake Bay.",
      sights: [
        { name: Maryland State House, is: landmark, at: [38.9788, -76.4910], fame: 3, minutes: 45, tags: [history], setting: indoor, price: 0, hours: "09:00-17:00; Jan 1 off", why: "Where Washington gave up his command", about: "The wooden-domed building briefly housed Congress." },
        { name: United States Naval Academy, is: landmark, at: [38.9785, -76.4835], fame: 3, minutes: 100, tags: [history], setting: mixed, price: 0, hours: "09:00-16:00", why: "Midshipmen and John Paul Jones's crypt", about: "Enter on foot with a passport, after checking the current security rules." },
        { name: Annapolis Main Street, is: quarter, at: [38.9772, -76.4885], fame: 2, minutes: 50, tags: [shopping, architecture], setting: outdoor, price: 0, hours: "24/7", why: "Georgian brick sloping to the yachts", about: "Side streets keep many houses from before the Revolution." } ],
      eateries: [ { name: Chick & Ruth's Delly, at: [38.9776, -76.4900], cuisine: [diner], price: 2, serves: [breakfast, lunch], hours: "08:00-15:00", why: "Crab cakes and colossal shakes" } ] }
