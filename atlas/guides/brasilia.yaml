name: Brasília
aka: [Brasilia]
depth: short
country: BR
region: latin-america
timeZone: America/Sao_Paulo
at: [-15.7940, -47.8890]
categories: [city]
tagline: The future as drawn in 1957
expect: >-
  Lúcio Costa laid the capital out like an aeroplane and Oscar Niemeyer supplied the white curves, all in under four years.
  It was made for cars, so what looks close is a long, shadeless walk. Government buildings want a passport and long trousers, and the air is parched in August and September.
highlights: [Angels hanging in the cathedral, The twin towers of Congress, Blue light at Dom Bosco]
bestMonths: [4, 5, 6, 7, 8]
nights: [2, 3]
climate:
  highC: [27, 27, 27, 27, 26, 25, 26, 27, 29, 29, 27, 27]
  lowC: [18, 18, 18, 18, 16, 14, 14, 15, 18, 18, 18, 18]
  rainDays: [16, 14, 15, 9, 3, 1, 0, 1, 4, 10, 17, 18]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 34, accessMinutes: 6, advice: "App cars are quick and inexpensive, and the metro misses the monuments. Addresses are codes for sector, block and building." }
areas:
  - { name: Hotel Sectors, at: [-15.7910, -47.8930], stay: true, about: "Where the two axes cross, below the TV Tower." }
  - { name: Esplanada, at: [-15.7990, -47.8680], about: "Identical ministries leading to the seats of power." }
  - { name: Asa Sul, at: [-15.8140, -47.9020], about: "The first residential superblocks." }
  - { name: Lago Sul, at: [-15.8260, -47.8720], about: "Villas across the artificial lake." }
hubs:
  - { name: Brasília Airport, is: airport, code: BSB, at: [-15.8700, -47.9210], by: taxi, minutes: 20, how: "Cars run straight up the south wing to the hotels." }
dishes:
  - { name: galinhada com pequi, for: meal, about: "Chicken rice with a pungent fruit; scrape it, as the stone has spines." }
  - { name: carne de sol, for: meal, about: "Salt-cured beef with cassava, brought by the city's builders." }
  - { name: pão de queijo, for: snack, about: "Warm, elastic cheese rolls." }
sights:
  - { name: Cathedral of Brasília, is: church, area: Esplanada, at: [-15.7983, -47.8755], fame: 5, minutes: 40, tags: [architecture, religion], setting: indoor, price: 0, hours: "Tu-Sa 08:00-16:30; Su 12:00-17:00",
      why: "A dark tunnel into a crown of glass", about: "Sixteen curved ribs hold Marianne Peretti's waves of blue and green." }
  - { name: National Congress, is: landmark, area: Esplanada, at: [-15.7997, -47.8642], fame: 5, minutes: 75, tags: [architecture, history], setting: indoor, price: 0, hours: "Th-Mo 09:00-17:00", book: advised,
      why: "Inside the dome and the bowl", about: "Free tours enter both chambers on days when they are not sitting." }
  - { name: Three Powers Plaza, aka: [Praça dos Três Poderes], is: square, area: Esplanada, at: [-15.8007, -47.8613], fame: 4, minutes: 35, tags: [architecture, art], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Palaces that barely touch the ground", about: "The presidency faces the Supreme Court across a bare field of white stone.", tip: "Restoration may fence off parts of the square, but the buildings can be seen from its edges." }
  - { name: Dom Bosco Sanctuary, aka: [Santuário Dom Bosco], is: church, area: Asa Sul, at: [-15.8003, -47.8940], fame: 4, minutes: 30, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 08:00-18:00; Su 12:30-17:30",
      why: "Walls in twelve shades of blue", about: "Eighty tall arches are glazed like a night sky." }
  - { name: Itamaraty Palace, is: palace, area: Esplanada, at: [-15.8007, -47.8673], fame: 4, minutes: 60, tags: [architecture, art], setting: indoor, price: 0, hours: "Tu-Su 09:00-12:00,14:00-17:00", book: required, kids: dull,
      why: "A spiral stair with no handrail", about: "The foreign ministry rises from a Burle Marx water garden." }
  - { name: TV Tower, aka: [Brasília TV Tower], is: viewpoint, area: Hotel Sectors, at: [-15.7906, -47.8929], fame: 4, minutes: 45, tags: [views], setting: outdoor, price: 0, hours: "Tu-Su 09:00-17:45", kids: great,
      why: "See the aeroplane plan for yourself", about: "The deck is 75 metres up, and a craft fair trades below at weekends." }
  - { name: JK Memorial, is: museum, area: Hotel Sectors, at: [-15.7841, -47.9133], fame: 4, minutes: 60, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 09:00-18:00",
      why: "The president who willed it all", about: "Kubitschek's tomb and library sit among photographs of the building site." }
  - { name: National Museum of the Republic, is: gallery, area: Esplanada, at: [-15.7973, -47.8781], fame: 3, minutes: 40, tags: [art, architecture], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00",
      why: "A half-buried white planet", about: "Niemeyer was 99 when this hall for temporary shows opened." }
  - { name: Superquadra 308 Sul, is: quarter, area: Asa Sul, at: [-15.8143, -47.9035], fame: 3, minutes: 50, tags: [architecture, local-life], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "The one block finished to plan", about: "Flats on stilts share a carp pond and a chapel tiled by Athos Bulcão." }
  - { name: City Park, aka: [Parque da Cidade], is: park, area: Hotel Sectors, at: [-15.7955, -47.9000], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "06:00-20:00", kids: great, everyDay: true,
      why: "A space-age rocket slide", about: "Cycle tracks and coconut stands run the length of the south wing." }
  - { name: Pontão do Lago Sul, is: viewpoint, area: Lago Sul, at: [-15.8255, -47.8725], fame: 3, minutes: 70, tags: [views, food], setting: outdoor, price: 0, hours: "08:00-23:00", best: sunset,
      why: "Huge skies over Lake Paranoá", about: "Jetties and terrace bars do duty for a seaside." }
  - { name: Clube do Choro, is: show, area: Hotel Sectors, at: [-15.7870, -47.8995], fame: 2, minutes: 100, tags: [music], setting: indoor, price: 2, hours: "Th-Sa 20:15-22:10; Dec 20-Jan 31 off", best: evening, book: advised,
      why: "Mandolins at full speed", about: "Check the programme at this table-seated hall for samba's instrumental forerunner." }
eateries:
  - { name: Beirute, area: Asa Sul, at: [-15.8185, -47.9020], cuisine: [lebanese], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-24:00", why: "Kibbeh and beer since 1966" }
  - { name: Mangai, area: Esplanada, at: [-15.8170, -47.8370], cuisine: [brazilian], price: 2, serves: [lunch, dinner], hours: "12:00-15:00,18:00-21:30", kids: great, why: "North-eastern dishes by the kilo" }
  - { name: Pizzaria Dom Bosco, area: Asa Sul, at: [-15.8145, -47.8990], cuisine: [pizza], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "09:00-22:00", why: "One flavour, two slices, no chairs" }
