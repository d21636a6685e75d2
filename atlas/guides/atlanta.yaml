name: Atlanta
depth: short
country: US
region: north-america
timeZone: America/New_York
at: [33.7750, -84.3845]
categories: [city]
tagline: Civil rights history in a city of trees
expect: "Martin Luther King's home town is the business capital of the South and a centre of Black culture. The big attractions stand together downtown, but street life is further east along the BeltLine. Traffic is notorious and summers are sticky."
highlights: [King's church on Auburn Avenue, The great tank at the aquarium, An afternoon on the BeltLine]
bestMonths: [3, 4, 5, 10, 11]
nights: [2, 3]
climate:
  highC: [12, 15, 19, 23, 27, 31, 32, 32, 29, 24, 18, 13]
  lowC: [2, 4, 7, 11, 16, 20, 22, 22, 19, 12, 7, 4]
  rainDays: [9, 8, 8, 7, 7, 9, 10, 8, 6, 5, 7, 9]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 24, accessMinutes: 7, advice: "MARTA trains join the airport, downtown and Midtown. Use ride apps for the eastern neighbourhoods and after dark." }
areas:
  - { name: Midtown, at: [33.7830, -84.3820], stay: true, about: "Arts venues and hotels beside the main park." }
  - { name: Downtown, at: [33.7620, -84.3930], about: "Attractions round the 1996 Olympic park." }
  - { name: Old Fourth Ward, aka: [Sweet Auburn], at: [33.7620, -84.3670], stay: true, about: "King's neighbourhood and the old railway corridor." }
  - { name: Buckhead, at: [33.8420, -84.3860], about: "Mansions in the northern woods." }
hubs:
  - { name: Hartsfield-Jackson Airport, is: airport, code: ATL, at: [33.6407, -84.4440], by: metro, minutes: 35, how: "MARTA leaves from the domestic terminal, a shuttle ride from the international one." }
dishes:
  - { name: lemon pepper wings, for: snack, about: "Order them wet, tossed in butter sauce." }
  - { name: fried chicken and collards, for: meal, about: "With cornbread to mop up the pot liquor." }
  - { name: peach cobbler, for: snack, diets: [vegetarian], about: "Stewed fruit under a soft crust." }
sights:
  - { name: Martin Luther King Jr. National Historical Park, is: museum, area: Old Fourth Ward, at: [33.7563, -84.3735], fame: 5, minutes: 120, tags: [history, religion], setting: mixed, price: 0, hours: "10:00-17:00; Jan 1 off",
      why: "His street, his pulpit and his tomb", about: "Recorded sermons play in the old Ebenezer Baptist Church." }
  - { name: Georgia Aquarium, is: aquarium, area: Downtown, at: [33.7634, -84.3951], fame: 5, minutes: 180, tags: [animals], setting: indoor, price: 3, hours: "09:00-18:00", kids: great, book: advised, everyDay: true,
      why: "Manta rays behind a cinema-sized pane", about: "The main tank holds some 24 million litres." }
  - { name: World of Coca-Cola, is: museum, area: Downtown, at: [33.7628, -84.3927], fame: 4, minutes: 100, tags: [food, history], setting: indoor, price: 2, hours: "10:00-17:00", kids: great,
      why: "An advert with a good tasting room", about: "Taps pour the company's drinks from round the world." }
  - { name: Center for Civil and Human Rights, is: museum, area: Downtown, at: [33.7640, -84.3931], fame: 4, minutes: 110, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 12:00-17:00",
      why: "Try to sit through a lunch-counter protest", about: "King's handwritten papers are shown in rotation." }
  - { name: BeltLine Eastside Trail, is: park, area: Old Fourth Ward, at: [33.7640, -84.3605], fame: 4, minutes: 80, tags: [local-life, art], setting: outdoor, price: 0, hours: "06:00-23:00", everyDay: true,
      why: "Murals and patios on a former railway", about: "The busiest stretch runs from Krog Street to Ponce de Leon Avenue." }
  - { name: Ponce City Market, is: market, area: Old Fourth Ward, at: [33.7725, -84.3655], fame: 4, minutes: 70, tags: [food, shopping], setting: indoor, price: 0, hours: "11:00-20:00",
      why: "A food hall in a Sears warehouse", about: "The roof has crazy golf, on a separate ticket." }
  - { name: Atlanta Botanical Garden, is: garden, area: Midtown, at: [33.7900, -84.3730], fame: 4, minutes: 110, tags: [nature], setting: outdoor, price: 3, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "A treetop walk and a planted goddess", about: "Its orchid house is warm on winter days." }
  - { name: High Museum of Art, is: gallery, area: Midtown, at: [33.7900, -84.3856], fame: 4, minutes: 120, tags: [art], setting: indoor, price: 2, hours: "Tu-Sa 10:00-17:00; Su 12:00-17:00",
      why: "Self-taught artists of the South", about: "White ramps by Richard Meier climb round the atrium." }
  - { name: Atlanta History Center, is: museum, area: Buckhead, at: [33.8420, -84.3860], fame: 3, minutes: 170, tags: [history], setting: mixed, price: 3, hours: "Tu-Su 09:00-16:00",
      why: "A battle painted in the round", about: "The grounds contain a 1928 mansion and a slave-worked farm." }
  - { name: Oakland Cemetery, is: garden, area: Old Fourth Ward, at: [33.7485, -84.3745], fame: 3, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Magnolias over a segregated graveyard", about: "Golfers leave balls for Bobby Jones." }
  - { name: Jackson Street Bridge, is: viewpoint, area: Old Fourth Ward, at: [33.7595, -84.3743], fame: 2, minutes: 20, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The skyline from The Walking Dead", about: "Motorway lanes lead the eye to the towers." }
  - { name: Northside Tavern, is: nightlife, area: Midtown, at: [33.7835, -84.4113], fame: 2, minutes: 100, tags: [music, nightlife], setting: indoor, price: 1, hours: "20:00-01:00", best: evening, kids: no,
      why: "Nightly blues in an old petrol station", about: "The cinder-block bar is now dwarfed by flats." }
eateries:
  - { name: Mary Mac's Tea Room, area: Midtown, at: [33.7728, -84.3799], cuisine: [southern], price: 2, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Fried chicken and sweet tea since 1945" }
  - { name: The Varsity, area: Midtown, at: [33.7716, -84.3893], cuisine: [fast-food], price: 1, serves: [lunch, dinner], hours: "11:00-20:00", kids: great,
      why: "Chilli dogs at an enormous drive-in" }
  - { name: Fox Bros. Bar-B-Q, area: Old Fourth Ward, at: [33.7610, -84.3475], cuisine: [barbecue], price: 2, serves: [lunch, dinner], hours: "11:00-21:00",
      why: "Smoked wings on DeKalb Avenue" }
  - { name: South City Kitchen Midtown, area: Midtown, at: [33.7860, -84.3845], cuisine: [southern], price: 3, serves: [lunch, dinner], hours: "11:00-15:00,17:00-22:00", book: advised,
      why: "Shrimp and grits in a bungalow" }
  - { name: Botiwalla, area: Old Fourth Ward, at: [33.7726, -84.3660], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "11:30-20:00",
      why: "Paneer rolls in the market hall" }
