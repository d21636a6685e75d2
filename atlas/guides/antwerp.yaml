name: Antwerp
aka: [Antwerpen, Anvers, Amberes]
depth: short
country: BE
region: europe
timeZone: Europe/Brussels
at: [51.2195, 4.4020]
categories: [city]
tagline: Rubens, diamonds and dockside fashion
expect: "Antwerp was northern Europe's trading capital in the 1500s and is still a huge port, with a taste for clothes and good restaurants. The sights string out along the Scheldt within a long walk. Rubens's house is shut for years of restoration, and tram routes shift with constant roadworks."
highlights: [Arriving at Central Station, Rubens altarpieces in the cathedral, The oldest printing presses in the world]
bestMonths: [4, 5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [7, 8, 11, 16, 19, 22, 24, 24, 20, 16, 11, 7]
  lowC: [1, 1, 3, 5, 9, 12, 14, 14, 11, 8, 4, 2]
  rainDays: [12, 11, 10, 9, 10, 10, 10, 10, 10, 11, 12, 14]
closingDays: Jan 1,May 1,Dec 25 off
transport: { mode: tram, kmh: 16, accessMinutes: 10, advice: "Trams, some of them underground, take bank cards. Red Velo hire bicycles are handy between the docks and the south." }
areas:
  - { name: Old Town, at: [51.2200, 4.4010], stay: true, about: "Lanes between the cathedral and the river." }
  - { name: Station quarter, at: [51.2170, 4.4200], about: "Diamond dealers, Chinatown and the zoo." }
  - { name: Eilandje, at: [51.2305, 4.4050], about: "Napoleon's docks, now marinas and museums." }
  - { name: Zuid, at: [51.2090, 4.3940], stay: true, about: "Wide streets of galleries and terraces." }
hubs:
  - { name: Antwerpen-Centraal, is: station, at: [51.2172, 4.4211], by: walk, minutes: 22, how: "Follow the Meir shopping street west, or take a tram." }
  - { name: Brussels Airport, is: airport, code: BRU, at: [50.8980, 4.4830], by: train, minutes: 60, how: "Direct trains take just over half an hour." }
dishes:
  - { name: chips with stoofvlees, for: meal, about: "Beer stew ladled over chips at a frituur." }
  - { name: Antwerpse handjes, for: snack, diets: [vegetarian], about: "Almond biscuits shaped like a giant's severed hand." }
  - { name: a bolleke, for: drink, about: "A goblet of the local amber ale." }
sights:
  - { name: Cathedral of Our Lady, aka: [Onze-Lieve-Vrouwekathedraal], is: church, area: Old Town, at: [51.2204, 4.4007], fame: 5, minutes: 60, tags: [art, religion], setting: indoor, price: 2, hours: "Mo-Fr 10:00-17:00; Sa 10:00-15:00; Su 13:00-17:00",
      why: "Rubens's Descent from the Cross", about: "Seven aisles lie under the tallest church spire in the Low Countries." }
  - { name: Antwerp Central Station, is: landmark, area: Station quarter, at: [51.2172, 4.4211], fame: 5, minutes: 25, tags: [architecture], setting: indoor, price: 0, hours: "06:00-23:00", everyDay: true,
      why: "A railway cathedral of 1905", about: "Trains arrive on three levels behind a domed marble hall." }
  - { name: Grote Markt, is: square, area: Old Town, at: [51.2213, 4.3997], fame: 4, minutes: 30, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "Brabo flinging the giant's hand", about: "The fountain splashes straight on to the cobbles before a Renaissance town hall." }
  - { name: Plantin-Moretus Museum, is: museum, area: Old Town, at: [51.2184, 4.3982], fame: 4, minutes: 90, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "A printing house left as it was", about: "Presses, type and leather-walled offices served one family for 300 years." }
  - { name: Royal Museum of Fine Arts, aka: [KMSKA], is: gallery, area: Zuid, at: [51.2087, 4.3945], fame: 4, minutes: 130, tags: [art], setting: indoor, price: 2, hours: "10:00-17:00",
      why: "Fouquet's Madonna and the most Ensors", about: "Glossy white galleries have been slotted inside the old ones." }
  - { name: MAS, aka: [Museum aan de Stroom], is: museum, area: Eilandje, at: [51.2290, 4.4048], fame: 4, minutes: 100, tags: [history, views], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Ten floors up to a free roof", about: "A red sandstone stack tells of the port and its links with the world." }
  - { name: Red Star Line Museum, is: museum, area: Eilandje, at: [51.2333, 4.4033], fame: 3, minutes: 85, tags: [history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Where two million left for America", about: "Emigrants were showered and examined in these sheds." }
  - { name: MoMu, aka: [ModeMuseum], is: museum, area: Old Town, at: [51.2168, 4.3997], fame: 3, minutes: 65, tags: [art, shopping], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "The Antwerp Six and their heirs", about: "The fashion museum stands among the designers' own shops." }
  - { name: Antwerp Zoo, is: zoo, area: Station quarter, at: [51.2178, 4.4222], fame: 3, minutes: 170, tags: [animals], setting: mixed, price: 3, hours: "10:00-16:00; Apr-Sep 10:00-18:00", kids: great, everyDay: true,
      why: "Okapis next to the platforms", about: "The zoo of 1843 keeps its Egyptian and Moorish animal houses." }
  - { name: Het Steen, is: viewpoint, area: Old Town, at: [51.2227, 4.3973], fame: 3, minutes: 30, tags: [history, views], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "A river fort with a roof terrace", about: "The city's oldest building now holds the visitor centre." }
  - { name: St Anna's Tunnel, is: landmark, area: Old Town, at: [51.2185, 4.3955], fame: 3, minutes: 45, tags: [architecture, views], setting: mixed, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Wooden escalators under the Scheldt", about: "A tiled tube of 1933 comes up facing the skyline." }
  - { name: St Charles Borromeo Church, is: church, area: Old Town, at: [51.2211, 4.4045], fame: 2, minutes: 25, tags: [architecture, religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-12:30,14:00-16:00",
      why: "A facade that Rubens helped design", about: "The Jesuit church fronts the most Italian square in town." }
eateries:
  - { name: De Bomma, area: Old Town, at: [51.2213, 4.3975], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "Th-Mo 12:00-21:30",
      why: "Meatballs the way granny made them" }
  - { name: Elfde Gebod, area: Old Town, at: [51.2208, 4.4017], cuisine: [belgian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Stew watched by plaster saints" }
  - { name: Frites Atelier, area: Old Town, at: [51.2168, 4.4035], cuisine: [street-food], price: 1, serves: [lunch, snack], diets: [vegetarian], hours: "12:00-20:00",
      why: "A star chef's chip shop" }
  - { name: Hoffy's, area: Station quarter, at: [51.2130, 4.4195], cuisine: [jewish], price: 2, serves: [lunch, dinner], diets: [kosher], hours: "Su-Th 11:00-21:00",
      why: "Yiddish cooking from the counter" }
