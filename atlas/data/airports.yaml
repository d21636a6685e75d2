# Model-written corrections to the airport data, which has no passenger numbers.

# The airport that most visitors use, where a neighbour looks as large.
main: AMS, ARN, ATL, AUH, BCN, BKK, BLQ, BNE, BOS, BRU, CAI, CDG, CGK, CMB, CNF, CPH, CTS, DFW, DOH, DSS, DUS, DXB, EDI, EZE, FCO, FRA, GIG, GLA, GRU, HKG, HND, IAD, IAH, ICN, IKA, IST, JFK, JNB, KEF, KIX, KUL, LAX, LHR, MAN, MCO, MDE, MEL, MEX, MIA, MNL, MUC, MXP, NBO, NGO, ORD, OSL, OTP, PEK, PHX, PTY, PVG, SEA, SFO, SIN, SJO, SVO, SYD, TFS, TPA, TPE, VCE, VIE, WAW, YUL, YVR, YYZ, ZRH

# Listed as having scheduled flights, but closed, military or for private aircraft.
unscheduled: CCR, HHR, NGZ, REP, SQL, TEB, YCM, YLK
