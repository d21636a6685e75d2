name: Manila
aka: [Maynila, Metro Manila, Makati]
depth: short
country: PH
region: asia
timeZone: Asia/Manila
at: [14.5820, 120.9790]
categories: [city]
tagline: Spanish walls in a roaring megacity
expect: >-
  Manila's history is concentrated in the walled town and the free national museums beside it; its comforts are in Makati, up to an hour away.
  Traffic is exhausting and poverty is in plain sight. Guard your phone, and expect floods and typhoons from June to October.
highlights: [The ramparts of Intramuros, Dumplings in Binondo, Sunset over Manila Bay]
bestMonths: [1, 2, 3, 12]
nights: [2, 3]
climate:
  highC: [30, 31, 32, 34, 34, 33, 31, 31, 31, 31, 31, 30]
  lowC: [24, 24, 25, 27, 27, 27, 26, 26, 26, 26, 25, 24]
  rainDays: [3, 2, 3, 3, 9, 15, 20, 20, 19, 14, 11, 8]
closingDays: Jan 1,Nov 1,Dec 25 off
transport: { mode: taxi, kmh: 14, accessMinutes: 10, advice: "Book cars with Grab and avoid the rush hours. The elevated railways are quick but packed, and take a Beep card." }
areas:
  - { name: Intramuros, at: [14.5905, 120.9745], about: "The Spanish walled town, largely rebuilt since 1945." }
  - { name: Ermita, at: [14.5800, 120.9800], stay: true, about: "Parks, museums and older hotels by the bay." }
  - { name: Binondo, at: [14.6005, 120.9760], about: "Chinatown, across the Pasig." }
  - { name: Makati, at: [14.5570, 121.0260], stay: true, about: "The orderly business district." }
hubs:
  - { name: Ninoy Aquino Airport, aka: [NAIA], is: airport, code: MNL, at: [14.5200, 121.0140], by: taxi, minutes: 45, how: "Use Grab, and check your terminal, as they are far apart." }
dishes:
  - { name: adobo, for: meal, about: "Pork or chicken braised in vinegar, soy and garlic." }
  - { name: sinigang, for: meal, about: "A tamarind soup sour enough to make you wince." }
  - { name: halo-halo, for: snack, about: "Shaved ice with beans, custard and purple yam, stirred together." }
sights:
  - { name: Fort Santiago, is: castle, area: Intramuros, at: [14.5940, 120.9705], fame: 5, minutes: 85, tags: [history], setting: outdoor, price: 1, hours: "08:00-20:00", kids: great, daylight: true,
      why: "The cell of the national hero", about: "Brass footprints trace José Rizal's walk to the firing squad in 1896." }
  - { name: San Agustin Church, is: church, area: Intramuros, at: [14.5890, 120.9752], fame: 5, minutes: 80, tags: [religion, art, history], setting: indoor, price: 1, hours: "08:00-12:00,13:00-17:00",
      why: "The one church left standing in 1945", about: "Its monastery is a museum of ivories and galleon cargo." }
  - { name: National Museum of Fine Arts, is: gallery, area: Ermita, at: [14.5870, 120.9812], fame: 4, minutes: 100, tags: [art], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00",
      why: "Juan Luna's enormous Spoliarium", about: "Filipino painting fills the former Senate building." }
  - { name: Rizal Park, aka: [Luneta], is: park, area: Ermita, at: [14.5825, 120.9780], fame: 4, minutes: 45, tags: [history, local-life], setting: outdoor, price: 0, hours: "06:00-21:00", kids: great,
      why: "Picnics around a guarded tomb", about: "All road distances on Luzon are measured from here." }
  - { name: Ongpin Street, aka: [Binondo], is: quarter, area: Binondo, at: [14.6005, 120.9755], fame: 4, minutes: 90, tags: [food, local-life], setting: outdoor, price: 0, hours: "08:00-19:00",
      why: "Snack through a Chinatown of 1594", about: "Bakeries, goldsmiths and herbalists run from one church to another." }
  - { name: Manila Cathedral, is: church, area: Intramuros, at: [14.5916, 120.9735], fame: 4, minutes: 25, tags: [religion, architecture], setting: indoor, price: 0, hours: "08:00-17:00", everyDay: true,
      why: "The eighth on the same spot", about: "Fire, earthquakes and war took the others." }
  - { name: National Museum of Natural History, is: museum, area: Ermita, at: [14.5838, 120.9822], fame: 4, minutes: 90, tags: [science, animals], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00", kids: great,
      why: "A lift inside a steel tree", about: "Exhibits include Lolong, a crocodile over six metres long." }
  - { name: Casa Manila, is: museum, area: Intramuros, at: [14.5896, 120.9752], fame: 3, minutes: 40, tags: [history, architecture], setting: indoor, price: 1, hours: "Tu-Su 09:00-18:00",
      why: "Shell windows and a two-seat privy", about: "A replica of a rich family's house of the 1850s." }
  - { name: Ayala Museum, is: museum, area: Makati, at: [14.5536, 121.0232], fame: 3, minutes: 100, tags: [history, art], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "Gold from before the Spanish came", about: "Sixty carved dioramas give a quick history of the islands." }
  - { name: Manila Baywalk, is: viewpoint, area: Ermita, at: [14.5700, 120.9820], fame: 3, minutes: 35, tags: [views], setting: outdoor, price: 0, daylight: true, hours: "24/7", best: sunset,
      why: "The sun going down behind the ships", about: "A sea wall along Roxas Boulevard, with reclamation under way offshore." }
  - { name: Quiapo Church and market, aka: [Quiapo Church], is: market, area: Binondo, at: [14.5988, 120.9837], fame: 3, minutes: 45, tags: [religion, local-life], setting: mixed, price: 0, hours: "07:00-18:00", best: morning,
      why: "Amulets sold outside the Black Nazarene", about: "The crush is greatest on Fridays, so carry little." }
  - { name: Poblacion, is: nightlife, area: Makati, at: [14.5648, 121.0310], fame: 3, minutes: 90, tags: [nightlife], setting: mixed, price: 0, hours: "18:00-02:00", best: evening, kids: no,
      why: "Roof bars in converted houses", about: "A few blocks of cocktails beside an old red-light strip." }
eateries:
  - { name: The Aristocrat, area: Ermita, at: [14.5685, 120.9838], cuisine: [filipino], price: 2, serves: [breakfast, lunch, dinner], hours: "07:00-23:00", kids: great, why: "Barbecued chicken since 1936" }
  - { name: Barbara's, area: Intramuros, at: [14.5895, 120.9755], cuisine: [filipino], price: 3, serves: [lunch, dinner], hours: "11:30-14:00,18:30-21:00", book: advised, why: "A buffet with folk dancing at dinner" }
  - { name: New Po-Heng Lumpia House, area: Binondo, at: [14.5990, 120.9755], cuisine: [chinese], price: 1, serves: [lunch, snack], hours: "Mo-Sa 09:00-17:00", why: "Fresh spring rolls wrapped to order" }
  - { name: Blackbird, area: Makati, at: [14.5565, 121.0250], cuisine: [international], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 11:30-14:30,18:00-22:00", book: advised, why: "Dinner in an air terminal of 1937" }
